import { z } from 'zod';
import { citySchema } from './city';
import { placeSchema, WALK_THEMES } from './place';
import { clockSchema, latLonSchema, localDateSchema, timestampSchema } from './primitives';
import { recapSchema } from './recap';
import { maneuverSchema } from './route';

/** What the traveller asks of one visit, whether or not it fits the day. */
const visitWishSchema = z.object({
  visitMinutes: z.int().min(1),
  mustSee: z.boolean(),
  bookedTime: clockSchema.nullable(),
});
export type VisitWish = z.infer<typeof visitWishSchema>;

export const stopSchema = visitWishSchema.extend({
  /** Null for a break. */
  placeId: z.string().nullable(),
  order: z.int().min(0),
  /** When the walker gets there; the visit starts after `waitMinutes`. */
  plannedArrival: clockSchema,
  waitMinutes: z.int().min(0),
  walkMinutesFromPrev: z.int().min(0),
  legPolyline: z.string(),
  legMeters: z.number().min(0),
  /** The leg has no routed line yet, so it is a straight one with no maneuvers. */
  legEstimated: z.boolean(),
  /** Its minutes and metres came from the router, which a matrix gives before there is a line. */
  legTimeRouted: z.boolean().default(false),
  maneuvers: z.array(maneuverSchema),
  keptAnyway: z.boolean(),
  skipped: z.boolean(),
  arrivedAt: timestampSchema.nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

export const leftOutSchema = visitWishSchema.extend({
  placeId: z.string(),
  /** `tooMany` marks the places beyond the most that one plan weighs. */
  reason: z.enum(['closed', 'daylight', 'tooFar', 'tooMany']),
});
export type LeftOut = z.infer<typeof leftOutSchema>;

export const tripStartSchema = latLonSchema.extend({
  /** `position` is the traveller's own, which is never sent in a matrix. */
  kind: z.enum(['centre', 'position', 'chosen']),
});
export type TripStart = z.infer<typeof tripStartSchema>;

export const tripSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  cityId: z.string(),
  name: z.string(),
  date: localDateSchema,
  source: z.enum(['shortlist', 'walk']),
  theme: z.enum(WALK_THEMES).nullable(),
  startTime: clockSchema,
  state: z.enum(['draft', 'saved', 'active', 'completed']),
  stops: z.array(stopSchema),
  wontFit: z.array(leftOutSchema),
  start: tripStartSchema,
  /** Where and when a trip under way was last re-timed, and how many stops lay behind by then. */
  resumed: latLonSchema
    .extend({ at: timestampSchema, stopsBehind: z.int().min(0) })
    .nullable()
    .default(null),
  orderIsTravellers: z.boolean(),
  guidedStopsUsed: z.int().min(0),
  /** Copies, so that the trip opens whatever becomes of the city's deck. */
  city: citySchema,
  places: z.array(placeSchema),
  recap: recapSchema,
  startedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Trip = z.infer<typeof tripSchema>;
