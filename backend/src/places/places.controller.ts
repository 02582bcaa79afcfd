import { Controller, Get, Header, Param, Req, Res } from '@nestjs/common';
import { ApiOperation, ApiResponse, ApiTags } from '@nestjs/swagger';
import type { Story } from '@walkday/core';
import type { Request, Response } from 'express';
import { CoversService } from './covers.service';
import { DecksService, type Served } from './decks.service';
import { sendEncoded } from './serving/encoded-json';
import { StoriesService } from './stories.service';

const STATE_HEADER = 'X-Deck-State';

const WITH_STATE = {
  status: 200,
  headers: {
    [STATE_HEADER]: {
      description: 'Ask again every few seconds until it is `ready`',
      schema: { type: 'string', enum: ['ready', 'refreshing', 'building'] },
    },
  },
};

function send(request: Request, response: Response, { body, state }: Served): void {
  response.setHeader(STATE_HEADER, state);
  sendEncoded(request, response, body);
}

@ApiTags('places')
@Controller()
export class PlacesController {
  constructor(
    private readonly decks: DecksService,
    private readonly covers: CoversService,
    private readonly stories: StoriesService,
  ) {}

  @Get('cities/covers')
  @ApiOperation({ summary: 'Gives a cover photo for each built-in city that has one, by city id' })
  @ApiResponse(WITH_STATE)
  async listCovers(@Req() request: Request, @Res() response: Response): Promise<void> {
    send(request, response, await this.covers.covers());
  }

  @Get('cities/:id/places')
  @ApiOperation({ summary: "Lists a city's places, best first" })
  @ApiResponse(WITH_STATE)
  @ApiResponse({ status: 404, description: 'No city has this id' })
  @ApiResponse({ status: 503, description: "A searched city's sources can't be reached" })
  async listPlaces(
    @Param('id') id: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    send(request, response, await this.decks.deckOf(id));
  }

  @Get('places/:id/story')
  @Header('Cache-Control', 'no-cache')
  @ApiOperation({ summary: "Gives a place's encyclopedia summary and its attribution" })
  story(@Param('id') id: string): Promise<Story> {
    return this.stories.storyOf(id);
  }
}
