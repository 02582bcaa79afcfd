import type { LatLon, Place } from '@walkday/core';
import { parseGuidePage } from '../../wiki/wikitext/guide-page';
import { assembleDeck } from './assemble-deck';
import { candidatesFromListings, guideSource } from './from-guide';

function medianPoint(points: readonly LatLon[]): LatLon | undefined {
  const middle = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;
  return points.length === 0
    ? undefined
    : { lat: middle(points.map(({ lat }) => lat)), lon: middle(points.map(({ lon }) => lon)) };
}

/** The places in the source of one Wikivoyage page, from that page alone. */
export function deckFromPage(wikitext: string, cityId: string): Place[] {
  const page = parseGuidePage(wikitext);
  const candidates = candidatesFromListings(page, guideSource(null));
  const centre = page.position ?? medianPoint(candidates.flatMap(({ position }) => position ?? []));
  return centre
    ? assembleDeck({ city: { id: cityId, ...centre }, candidates }).map(({ place }) => place)
    : [];
}
