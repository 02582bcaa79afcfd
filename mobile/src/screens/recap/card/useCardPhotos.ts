import type { CardPicture, PixelSize, Place, RecapDay, RecapPhoto } from '@walkday/core';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Image } from 'react-native';
import { cachePhoto } from '../../../device/photoCache';
import { keptPhotoUri } from '../../../device/recapPhotos';

interface PhotoSource extends PixelSize {
  uri: string;
}

export interface CardPhotos {
  /** By key. Null for a photo that can't be had, and nothing yet for one that is on its way. */
  sources: Partial<Record<string, PhotoSource | null>>;
  markBroken: (key: string) => void;
  setDrawn: (key: string, isDrawn: boolean) => void;
}

/** A photo of the traveller's goes by its own id, and any other picture by its place's. */
export const photoKeyOf = (picture: CardPicture): string =>
  picture.kind === 'own' ? picture.id : picture.place.id;

export const hasUsablePhoto = (place: Place): boolean => !!place.photoUrl && !!place.photoCredit;

async function findOwnPhoto({ uri: path, width, height }: RecapPhoto): Promise<PhotoSource | null> {
  const uri = await keptPhotoUri(path);
  return uri === null ? null : { uri, width, height };
}

async function findPlacePhoto({ cityId, photoUrl }: Place): Promise<PhotoSource | null> {
  const uri = await cachePhoto(cityId, photoUrl);
  return uri === null
    ? null
    : new Promise((resolve, reject) =>
        Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject),
      );
}

/** Finds the files of a recap's photos, and keeps track of which the card has finished drawing. */
export function useCardPhotos(ownPhotos: readonly RecapPhoto[], day: RecapDay) {
  const [sources, setSources] = useState<CardPhotos['sources']>({});
  const [drawn, setDrawnKeys] = useState<Partial<Record<string, boolean>>>({});
  const asked = useRef(new Set<string>());

  const settle = useCallback(
    (key: string, source: PhotoSource | null) => setSources(all => ({ ...all, [key]: source })),
    [],
  );
  const markBroken = useCallback((key: string) => settle(key, null), [settle]);
  const setDrawn = useCallback(
    (key: string, isDrawn: boolean) => setDrawnKeys(all => ({ ...all, [key]: isDrawn })),
    [],
  );

  useEffect(() => {
    const places = day.visited.map(stop => stop.place).filter(hasUsablePhoto);
    const wanted = new Map([
      ...ownPhotos.map(photo => [photo.id, () => findOwnPhoto(photo)] as const),
      ...places.map(place => [place.id, () => findPlacePhoto(place)] as const),
    ]);
    for (const [key, find] of wanted) {
      if (!asked.current.has(key)) {
        find().then(
          source => settle(key, source),
          () => markBroken(key),
        );
      }
    }
    // A photo that is removed and picked again is a new file.
    const dropped = [...asked.current].filter(key => !wanted.has(key));
    if (dropped.length > 0) {
      setSources(all => ({ ...all, ...Object.fromEntries(dropped.map(key => [key, undefined])) }));
    }
    asked.current = new Set(wanted.keys());
  }, [ownPhotos, day, settle, markBroken]);

  const photos: CardPhotos = useMemo(
    () => ({ sources, markBroken, setDrawn }),
    [sources, markBroken, setDrawn],
  );
  return { photos, drawn };
}
