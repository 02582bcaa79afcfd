import { z } from 'zod';
import { placeSchema } from './place';
import { localDateSchema, timestampSchema } from './primitives';

export const swipeDecisionSchema = z.object({
  placeId: z.string(),
  cityId: z.string(),
  decision: z.enum(['like', 'dismiss']),
  decidedAt: timestampSchema,
  localDate: localDateSchema,
  mustSee: z.boolean(),
  visited: z.boolean(),
  /** A copy, so that a liked place outlives its deck. */
  place: placeSchema,
});
export type SwipeDecision = z.infer<typeof swipeDecisionSchema>;
