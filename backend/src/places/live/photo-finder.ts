import { Injectable } from '@nestjs/common';
import type { Place } from '@walkday/core';
import pLimit from 'p-limit';
import { Commons, couldBePhoto, type Photo } from '../../wiki/commons';
import { MAX_BATCH } from '../../wiki/query';
import type { Draft } from '../deck/assemble-deck';
import type { Faults } from './faults';

export type Pictured = Pick<Place, 'photoUrl' | 'blurhash' | 'photoCredit'>;

const MAX_FAILED_DOWNLOADS = 5;

@Injectable()
export class PhotoFinder {
  // Downloads leave one of the client's three slots free for a traveller's story or search.
  private readonly downloads = pLimit(2);

  constructor(private readonly commons: Commons) {}

  /** For each list of file names, the first that is a free photograph. */
  async firstUsable(choices: readonly string[][]): Promise<(Photo | undefined)[]> {
    const lists = choices.map(names => names.filter(couldBePhoto));
    const firsts = await this.commons.photos(lists.flatMap(names => names.slice(0, 1)));
    const others = await this.commons.photos(
      lists.flatMap(([first = '', ...rest]) => (firsts.has(first) ? [] : rest)).slice(0, MAX_BATCH),
    );
    return lists.map(names =>
      names.map(name => firsts.get(name) ?? others.get(name)).find(Boolean),
    );
  }

  async illustrate(drafts: readonly Draft[]): Promise<Draft[]> {
    const photos = await this.firstUsable(drafts.map(({ images }) => images));
    return drafts.map((draft, at) => {
      const photo = photos[at];
      const isNew = photo && photo.photoUrl !== draft.place.photoUrl;
      const place = { ...draft.place, ...photo, ...(isNew && { blurhash: '' }) };
      return { ...draft, place, images: [] };
    });
  }

  /** Only photos that `known` has no blurhash for are downloaded. A broken one is removed. */
  withBlurhashes<T extends Pictured>(
    pictured: readonly T[],
    known: readonly Pictured[],
    faults: Faults,
  ): Promise<T[]> {
    const hashes = new Map(known.map(({ photoUrl, blurhash }) => [photoUrl, blurhash]));
    let failures = 0;
    const compute = async (photoUrl: string) => {
      if (failures >= MAX_FAILED_DOWNLOADS) {
        return '';
      }
      const blurhash = await faults.tolerate(this.commons.blurhashOf(photoUrl), '');
      failures += blurhash === '' ? 1 : 0;
      return blurhash;
    };
    return Promise.all(
      pictured.map(async one => {
        if (!one.photoUrl || one.blurhash) {
          return one;
        }
        const blurhash = hashes.get(one.photoUrl) || (await this.downloads(compute, one.photoUrl));
        return blurhash === null
          ? { ...one, photoUrl: '', photoCredit: null }
          : { ...one, blurhash };
      }),
    );
  }
}
