import { Injectable } from '@nestjs/common';
import { BUILT_IN_CITIES, loadStarterDeck, photoFields, type Place } from '@walkday/core';
import { z } from 'zod';
import { WikiClient } from '../wiki/wiki-client';
import { Wikipedia } from '../wiki/wikipedia';
import { starterWithArticle } from './deck/from-encyclopedia';
import type { Served } from './decks.service';
import type { Built } from './live/deck-builder';
import { Faults } from './live/faults';
import { PhotoFinder, type Pictured } from './live/photo-finder';
import { encodeJson } from './serving/encoded-json';
import { LiveCache, type LiveSource } from './serving/live-cache';

type Covers = Record<string, Pictured>;

// A city's own article leads with a collage, a map or a flag. Its best places make better covers.
const PLACES_TRIED = 3;

const bestPlacesOfEachCity = (): Promise<Place[][]> =>
  Promise.all(
    BUILT_IN_CITIES.map(async ({ id }) => (await loadStarterDeck(id)).slice(0, PLACES_TRIED)),
  );

const byCity = (covers: (Pictured & { cityId: string })[]): Covers =>
  Object.fromEntries(
    covers.map(({ cityId, photoUrl, blurhash, photoCredit }) => [
      cityId,
      { photoUrl, blurhash, photoCredit },
    ]),
  );

@Injectable()
export class CoversService {
  private readonly source: LiveSource<Covers> = {
    key: 'covers',
    schema: z.record(z.string(), z.object(photoFields)),
    // Harvested decks carry photos.
    fallback: async () =>
      byCity((await bestPlacesOfEachCity()).flatMap(best => best.find(one => one.photoUrl) ?? [])),
    isWorthTrying: () => this.wikis.seemsReachable('wikipedia'),
    build: (previous, onProgress) => this.build(previous ?? {}, onProgress),
    measure: covers => [Object.keys(covers).length],
  };

  constructor(
    private readonly cache: LiveCache,
    private readonly wikis: WikiClient,
    private readonly wikipedia: Wikipedia,
    private readonly photos: PhotoFinder,
  ) {}

  async covers(): Promise<Served> {
    const { body, nextChange } = await this.cache.get(this.source);
    return { body: body ?? encodeJson({}), state: nextChange ? 'refreshing' : 'ready' };
  }

  private async build(
    previous: Covers,
    onProgress: (covers: Covers) => void,
  ): Promise<Built<Covers>> {
    const best = await bestPlacesOfEachCity();
    const articles = await this.wikipedia.articles(
      best.flat().flatMap(({ wikipediaTitle }) => wikipediaTitle ?? []),
    );
    const imagesOf = (place: Place) =>
      starterWithArticle(place, articles.get(place.wikipediaTitle ?? '')).images;
    const photos = await this.photos.firstUsable(best.map(places => places.flatMap(imagesOf)));
    const found = BUILT_IN_CITIES.flatMap(({ id }, at) => {
      const photo = photos[at];
      return photo ? [{ cityId: id, blurhash: '', ...photo }] : [];
    });
    onProgress(byCity(found));
    const faults = new Faults();
    const covers = await this.photos.withBlurhashes(found, Object.values(previous), faults);
    return { value: byCity(covers.filter(({ photoUrl }) => photoUrl)), faults: faults.messages };
  }
}
