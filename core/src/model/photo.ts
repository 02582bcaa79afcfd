import { z } from 'zod';
import { webUrlSchema } from './primitives';

export const photoCreditSchema = z.object({
  author: z.string(),
  licence: z.string(),
  licenceUrl: webUrlSchema.nullable(),
  /** The photo's own page at its source. */
  sourceUrl: webUrlSchema.nullable(),
});
export type PhotoCredit = z.infer<typeof photoCreditSchema>;

/** The picture of a place or a city. The strings are empty when there is none. */
export const photoFields = {
  photoUrl: z.union([z.literal(''), webUrlSchema]).default(''),
  blurhash: z.string().default(''),
  photoCredit: photoCreditSchema.nullable().default(null),
};
