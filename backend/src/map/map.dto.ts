import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class MapStyleDto extends createZodDto(
  z.object({
    style: z
      .union([z.looseObject({}), z.string()])
      .nullable()
      .describe('A MapLibre style, or the address of one. Null when no map is set up.'),
    provider: z.enum(['mapbox', 'custom']).nullable(),
  }),
) {}
