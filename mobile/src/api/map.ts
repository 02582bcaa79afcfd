import { webUrlSchema } from '@walkday/core';
import { z } from 'zod';
import { request } from './client';

export const baseMapSchema = z.object({
  /** The renderer checks the rest of a style itself. */
  style: z
    .union([webUrlSchema, z.looseObject({ version: z.literal(8), layers: z.array(z.unknown()) })])
    .nullable(),
  provider: z.enum(['mapbox', 'custom']).nullable(),
});
export type BaseMap = z.infer<typeof baseMapSchema>;

export const fetchBaseMap = () => request(baseMapSchema, { url: '/map/style' });
