import { z } from 'zod';
import { latLonSchema } from './primitives';

export const MAX_ROUTE_POINTS = 50;

export const MANEUVER_KINDS = [
  'depart',
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
  'arrive',
] as const;
export type ManeuverKind = (typeof MANEUVER_KINDS)[number];

export const maneuverSchema = latLonSchema.extend({
  kind: z.enum(MANEUVER_KINDS),
  /** The street that the maneuver leads onto; empty for a path with no name. */
  street: z.string(),
  instruction: z.string(),
  /** How far along its leg's line the maneuver lies. */
  atMeters: z.number().min(0),
});
export type Maneuver = z.infer<typeof maneuverSchema>;

export const legSchema = z.object({
  minutes: z.int().min(0),
  meters: z.number().min(0),
  /** Encoded with precision 5. */
  polyline: z.string(),
  estimated: z.boolean(),
  maneuvers: z.array(maneuverSchema),
});
export type Leg = z.infer<typeof legSchema>;

export const walkRouteSchema = z.object({ polyline: z.string(), legs: z.array(legSchema) });
export type WalkRoute = z.infer<typeof walkRouteSchema>;

/** Each table is indexed `[from][to]`. */
export const walkMatrixSchema = z.object({
  minutes: z.array(z.array(z.int().min(0))),
  meters: z.array(z.array(z.number().min(0))),
  estimated: z.array(z.array(z.boolean())),
});
export type WalkMatrix = z.infer<typeof walkMatrixSchema>;
