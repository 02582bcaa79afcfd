import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, Logger } from '@nestjs/common';
import type { City } from '@walkday/core';
import { LRUCache } from 'lru-cache';
import { WikiClient } from '../wiki/wiki-client';
import { messageOf } from '../wiki/wiki-error';
import { Wikidata } from '../wiki/wikidata';
import { localeOf } from './gazetteer/areas';
import type { FoundCity } from './gazetteer/gazetteer';

const WIKIDATA_WAIT_MS = 600;
const GIVE_UP_MS = 8000;
// A name costs two of the calls that decks also need, so search asks for few.
const RESULTS_ASKED = 3;
const MOST_PENDING = 3;

/** Cities' own names for themselves, from Wikidata. */
@Injectable()
export class LocalNames {
  private readonly logger = new Logger(LocalNames.name);
  /** Empty for a city that Wikidata has no name for. */
  private readonly known = new LRUCache<number, string>({ max: 20_000 });
  private readonly pending = new Map<number, Promise<void>>();

  constructor(
    private readonly wikidata: Wikidata,
    private readonly client: WikiClient,
  ) {}

  /** Keeps the gazetteer's guess where the answer is late. That answer serves the next search. */
  async improve(found: FoundCity[]): Promise<City[]> {
    const asked = found.slice(0, RESULTS_ASKED).flatMap(one => this.ask(one) ?? []);
    if (asked.length > 0) {
      await Promise.race([Promise.all(asked), sleep(WIKIDATA_WAIT_MS, null, { ref: false })]);
    }
    return found.map(({ city, row }) => ({
      ...city,
      localName: this.known.get(row.geonamesId) || city.localName,
    }));
  }

  private ask({ city, row: { geonamesId, countryCode } }: FoundCity): Promise<void> | undefined {
    const settled =
      city.builtIn || this.known.has(geonamesId) || localeOf(countryCode).language === 'en';
    const mayAsk = this.pending.size < MOST_PENDING && this.client.seemsReachable('wikidata');
    if (!settled && mayAsk && !this.pending.has(geonamesId)) {
      const answer = this.lookUp(geonamesId, city).finally(() => this.pending.delete(geonamesId));
      this.pending.set(geonamesId, answer);
    }
    return this.pending.get(geonamesId);
  }

  private async lookUp(geoNamesId: number, { name, country }: City): Promise<void> {
    try {
      const signal = AbortSignal.timeout(GIVE_UP_MS);
      const localName = await this.wikidata.localNameOfCity({ geoNamesId, country }, signal);
      this.known.set(geoNamesId, localName ?? '');
    } catch (error) {
      this.logger.warn(`No local name for ${name}: ${messageOf(error)}`);
    }
  }
}
