import { z } from 'zod';
import { isTimeZone } from '../time/cityTime';
import { photoFields } from './photo';
import { latLonSchema, timestampSchema } from './primitives';

export const timeZoneSchema = z.string().refine(isTimeZone, 'Expected an IANA time zone');

/** All that the clock and the sun need to know of a city. */
export const cityPositionSchema = latLonSchema.extend({ timezone: timeZoneSchema });
export type CityPosition = z.infer<typeof cityPositionSchema>;

export const citySchema = cityPositionSchema.extend({
  // Ids become storage keys and folder names.
  id: z.string().regex(/^[a-z0-9-]+$/),
  name: z.string().min(1),
  localName: z.string(),
  country: z.string(),
  /** The state or province of a searched city, which tells namesakes apart. */
  region: z.string().optional(),
  builtIn: z.boolean().default(false),
  lastOpened: timestampSchema.nullable().default(null),
  ...photoFields,
});
export type City = z.infer<typeof citySchema>;

/** The built-in cities' cover photos, by city id. */
export const coversSchema = z.record(z.string(), z.object(photoFields));
export type Covers = z.infer<typeof coversSchema>;
