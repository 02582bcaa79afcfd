import { Controller, Get, Header } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import { Settings } from '../settings/settings';
import { creamStyle } from './cream-style';
import { MapStyleDto } from './map.dto';

@ApiTags('map')
@Controller('map')
export class MapController {
  constructor(private readonly settings: Settings) {}

  @Get('style')
  @Header('Cache-Control', 'no-cache')
  @ApiOperation({ summary: 'The style that the app draws its maps with' })
  @ApiOkResponse({ type: MapStyleDto })
  style(): MapStyleDto {
    const { mapboxToken, mapStyleUrl } = this.settings;
    if (mapboxToken) {
      return { style: creamStyle(mapboxToken), provider: 'mapbox' };
    }
    return mapStyleUrl
      ? { style: mapStyleUrl, provider: 'custom' }
      : { style: null, provider: null };
  }
}
