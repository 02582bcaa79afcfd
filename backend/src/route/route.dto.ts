import { latLonSchema, MAX_ROUTE_POINTS, walkMatrixSchema, walkRouteSchema } from '@walkday/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class CoordinatesDto extends createZodDto(
  z.object({
    coordinates: z
      .array(latLonSchema, 'Expected a list of { lat, lon }')
      .min(2, 'Send at least 2 points')
      .max(MAX_ROUTE_POINTS, `Send at most ${MAX_ROUTE_POINTS} points`),
  }),
) {}

export class WalkRouteDto extends createZodDto(walkRouteSchema) {}

export class WalkMatrixDto extends createZodDto(walkMatrixSchema) {}
