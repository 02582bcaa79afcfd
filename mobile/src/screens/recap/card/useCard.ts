import { cardPicturesOf, layoutCard, type RecapDay, type Trip } from '@walkday/core';
import { useMemo, useState } from 'react';
import { cardContentOf } from './cardWords';
import { hasUsablePhoto, photoKeyOf, useCardPhotos } from './useCardPhotos';

/** A trip's card as it stands. It has no layout until a stop is visited. */
export function useCard(trip: Trip, day: RecapDay) {
  const { photos, drawn } = useCardPhotos(trip.recap.photos, day);
  const [leftOut, setLeftOut] = useState<readonly string[]>([]);
  const { sources } = photos;

  const layout = useMemo(() => {
    const own = trip.recap.photos.filter(({ id }) => sources[id] !== null && !leftOut.includes(id));
    const pictures = cardPicturesOf(day, own, ({ id }) => {
      const source = leftOut.includes(id) ? null : sources[id];
      return source ? { width: source.width, height: source.height } : null;
    });
    return day.visited.length === 0
      ? null
      : layoutCard(cardContentOf(trip, day, pictures), trip.recap.design, trip.recap.size);
  }, [trip, day, sources, leftOut]);

  const shown = layout?.pictures.map(({ picture }) => picture) ?? [];
  const undrawn = shown.filter(
    picture => picture.kind !== 'drawing' && !drawn[photoKeyOf(picture)],
  );
  // A place's photo is worth waiting for only if it could take a picture's place.
  const unfound = shown.every(picture => picture.kind === 'own')
    ? []
    : day.visited.filter(({ place }) => hasUsablePhoto(place) && sources[place.id] === undefined);
  const awaited = [...undrawn.map(photoKeyOf), ...unfound.map(({ place }) => place.id)].filter(
    key => !leftOut.includes(key),
  );

  return {
    layout,
    photos,
    shown,
    /** Every picture that belongs on the card is drawn. */
    isComplete: awaited.length === 0,
    /** Lets drawings take the place of the photos that are still awaited. */
    stopWaiting: () => setLeftOut([...leftOut, ...awaited]),
    resumeWaiting: () => setLeftOut(keys => (keys.length > 0 ? [] : keys)),
  };
}

export type Card = ReturnType<typeof useCard>;
