import { z } from 'zod';

export const recapPhotoSchema = z.object({
  tripId: z.string(),
  /** Relative to the app's storage folder, which moves when the app is updated. */
  uri: z.string(),
  /** Null for a photo of the day as a whole. */
  placeId: z.string().nullable(),
});
export type RecapPhoto = z.infer<typeof recapPhotoSchema>;

/** The traveller's choices for a trip's recap. Every field has a default. */
export const recapSchema = z.object({
  photos: z.array(recapPhotoSchema).default([]),
});
export type Recap = z.infer<typeof recapSchema>;
