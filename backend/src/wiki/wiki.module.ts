import { Module } from '@nestjs/common';
import { HttpClient } from '../http/http-client';
import { Settings } from '../settings/settings';
import { Commons } from './commons';
import { WikiClient } from './wiki-client';
import { Wikidata } from './wikidata';
import { Wikipedia } from './wikipedia';
import { Wikivoyage } from './wikivoyage';

const ADAPTERS = [Commons, Wikidata, Wikipedia, Wikivoyage];

@Module({
  providers: [
    {
      provide: WikiClient,
      inject: [HttpClient, Settings],
      useFactory: (http: HttpClient, settings: Settings) => new WikiClient(http, settings),
    },
    ...ADAPTERS,
  ],
  exports: [WikiClient, ...ADAPTERS],
})
export class WikiModule {}
