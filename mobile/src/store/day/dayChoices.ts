import { clockSchema, localDateSchema, tripStartSchema } from '@walkday/core';
import { z } from 'zod';

/** What the traveller has said about the day being planned in a city. Null leaves it to the defaults. */
export const dayChoicesSchema = z.object({
  day: z.object({ date: localDateSchema, startTime: clockSchema }).nullable(),
  start: tripStartSchema.nullable(),
  /** Likes to plan again although another trip already has them. */
  askedFor: z.array(z.string()),
});
export type DayChoices = z.infer<typeof dayChoicesSchema>;

export const NO_CHOICES: DayChoices = { day: null, start: null, askedFor: [] };
