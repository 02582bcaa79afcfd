import type { Hand } from '@walkday/core';
import { useEffect } from 'react';
import { cachePhoto } from '../../device/photoCache';

/** Cards beyond those mounted, so that quick swiping stays ahead of a slow connection. */
const PHOTOS_AHEAD = 6;

export function usePrefetchedPhotos({ order, standing }: Hand): void {
  useEffect(() => {
    const upcoming = order.filter(({ id }) => !standing.has(id)).slice(0, PHOTOS_AHEAD);
    for (const { cityId, photoUrl } of upcoming.filter(place => place.photoUrl !== '')) {
      void cachePhoto(cityId, photoUrl);
    }
  }, [order, standing]);
}
