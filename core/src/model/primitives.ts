import { z } from 'zod';

/** Milliseconds since 1970, as `Date.now()` gives them. */
export type Instant = number;

/** `YYYY-MM-DD` on the city's calendar. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

/** `HH:mm` on the city's clocks. `24:00` is the end of the day. */
export const clockSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected HH:mm');
export type Clock = z.infer<typeof clockSchema>;

export const timestampSchema = z.iso.datetime();

export const toTimestamp = (at: Instant): string => new Date(at).toISOString();

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

export const isWebUrl = (url: string): boolean => /^https?:\/\/[^\s/]+\S*$/i.test(url);

export const webUrlSchema = z.string().refine(isWebUrl, 'Expected an http or https link');
