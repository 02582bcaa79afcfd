import { distanceMeters, type LatLon, type PlaceKind, type WalkTheme } from '@walkday/core';
import type { Candidate } from './candidate';

/** Beyond this a place is a day trip, or its coordinates are wrong. */
const CITY_RADIUS_METERS = 10_000;
const EASY_REACH_METERS = 2500;
const ESSENTIALS = 10;

const ORIGIN_SCORE = { listing: 2, district: 1, nearby: 0 };

export const isWithinCity = (position: LatLon, centre: LatLon): boolean =>
  distanceMeters(position, centre) <= CITY_RADIUS_METERS;

/** Fame counts most, then the care that the guide took over it, less the walk to get there. */
function scoreOf(candidate: Candidate, centre: LatLon): number {
  const { position, fame, textLength, origin } = candidate;
  const detail = [
    candidate.wikidataId || candidate.wikipediaTitle,
    candidate.images.length,
    candidate.hoursText,
    candidate.kind,
  ].filter(Boolean).length;
  const detour = position ? Math.max(0, distanceMeters(position, centre) - EASY_REACH_METERS) : 0;
  // A district has a page in many languages just for being on the map.
  const fameWeight = candidate.kind === 'neighbourhood' ? 1 : 1.5;
  return (
    fameWeight * Math.log2(1 + fame) +
    Math.min(2, textLength / 300) +
    0.75 * detail +
    ORIGIN_SCORE[origin] -
    detour / 2000
  );
}

export function bestFirst<T extends Candidate>(candidates: readonly T[], centre: LatLon): T[] {
  return candidates
    .map(candidate => ({ candidate, score: scoreOf(candidate, centre) }))
    .sort((a, b) => b.score - a.score)
    .map(({ candidate }) => candidate);
}

const THEME_OF_KIND: Partial<Record<PlaceKind, WalkTheme>> = {
  museum: 'museums',
  sacred: 'sacred',
  park: 'parks',
  viewpoint: 'parks',
};

export function themesOf(
  { kind, isHistoric }: Candidate,
  rank: number,
  deckSize: number,
): WalkTheme[] {
  const essentials = Math.min(ESSENTIALS, Math.max(3, Math.ceil(deckSize / 2)));
  const ofKind = kind && THEME_OF_KIND[kind];
  return [
    rank <= essentials ? 'essentials' : 'beyond',
    ...(ofKind ? [ofKind] : []),
    ...(isHistoric && kind !== 'park' && kind !== 'market' ? (['history'] as const) : []),
  ];
}
