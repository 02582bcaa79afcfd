import { z } from 'zod';
import { timestampSchema } from './primitives';

export const MAX_RECAP_PHOTOS = 30;
export const MAX_RECAP_TITLE = 60;
export const MAX_RECAP_NOTE = 120;

export const CARD_DESIGNS = ['cover', 'journal', 'route'] as const;
export type CardDesign = (typeof CARD_DESIGNS)[number];

export const CARD_SIZES = ['story', 'square'] as const;
export type CardSize = (typeof CARD_SIZES)[number];

const shareSchema = z.number().min(0).max(1);

/** Which part of a photo a frame keeps: 0 is its left or top edge, and 1 its right or bottom. */
const cropSchema = z.object({ x: shareSchema, y: shareSchema });
export type Crop = z.infer<typeof cropSchema>;

export const recapPhotoSchema = z.object({
  /** From the original's bytes, so a photo that is picked twice has the same id. */
  id: z.string().regex(/^\w+$/),
  tripId: z.string(),
  /** Relative to the app's storage folder, which moves when the app is updated. */
  uri: z.string(),
  /** Null for a photo of the day as a whole. */
  placeId: z.string().nullable(),
  /** The traveller chose `placeId`, so the photo's time no longer decides it. */
  placedByHand: z.boolean(),
  takenAt: timestampSchema.nullable(),
  /** In pixels, the right way up. */
  width: z.int().min(1),
  height: z.int().min(1),
  crop: cropSchema,
});
export type RecapPhoto = z.infer<typeof recapPhotoSchema>;

/** The traveller's choices for a trip's recap. Every field has a default. */
export const recapSchema = z.object({
  /** In the card's order. The first is the cover. */
  photos: z.array(recapPhotoSchema).default([]),
  /** Places ticked "I was here". */
  ticked: z.array(z.string()).default([]),
  design: z.enum(CARD_DESIGNS).default('journal'),
  size: z.enum(CARD_SIZES).default('story'),
  /** Empty for the city's name. */
  title: z.string().default(''),
  note: z.string().default(''),
});
export type Recap = z.infer<typeof recapSchema>;
