import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { BUILT_IN_CITIES, MAX_CITY_QUERY_LENGTH, type City } from '@walkday/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { CitiesService } from './cities.service';

class CitySearchQuery extends createZodDto(
  z.object({
    q: z
      .string('Give one city name to search for')
      .trim()
      .max(MAX_CITY_QUERY_LENGTH, `Use at most ${MAX_CITY_QUERY_LENGTH} characters`),
  }),
) {}

@ApiTags('cities')
@Controller('cities')
export class CitiesController {
  constructor(private readonly cities: CitiesService) {}

  @Get()
  @ApiOperation({ summary: 'Lists the built-in cities' })
  list(): City[] {
    return BUILT_IN_CITIES;
  }

  @Get('search')
  @ApiOperation({ summary: 'Finds cities by the start of a name in any script, best first' })
  search(@Query() { q }: CitySearchQuery): Promise<City[]> {
    return this.cities.search(q);
  }
}
