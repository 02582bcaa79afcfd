import { layoutSketch, sketchAspectOf } from '../../sketch';
import { moved, type Block } from './block';
import type { CardContent, CardMap, Rect } from './cardTypes';
import type { Page } from './page';
import { stopList } from './stopList';

export function plainMap({ route }: CardContent, frame: Rect, { type }: Page): CardMap {
  const pinRadius = type.pin * (route.stops.length > 10 ? 0.82 : 1);
  const sketch = layoutSketch(route, { ...frame, pinRadius });
  return { frame, sketch, panel: null, leaders: [], scaleBar: null, northArrow: null };
}

interface Itinerary {
  height: number;
  at: (x: number, y: number) => { list: Block; map: CardMap };
}

/** The route beside the list of stops, in a band as low as the list allows. */
export function itinerary(
  content: CardContent,
  page: Page,
  least: number,
  most: number,
): Itinerary {
  const { measure, gap, type } = page;
  const wanted = Math.min(0.48, Math.max(0.3, (sketchAspectOf(content.route) * least) / measure));
  const split = (share: number, height: number) => {
    const box = { width: measure * (1 - share) - gap, height };
    return { mapWidth: measure * share, list: stopList(content.stopNames, box, type.stop) };
  };
  // The list gets more height, then more width, before its type gets small.
  let band = split(wanted, least);
  for (const [share, height] of [
    [wanted, (least + most) / 2],
    [0.3, (least + most) / 2],
    [0.26, most],
  ] as const) {
    if (band.list.size < type.stop * 0.84) {
      band = split(share, height);
    }
  }
  const { mapWidth, list } = band;
  const height = Math.max(content.stopNames.length > 2 ? least : least / 2, list.height);
  return {
    height,
    at: (x, y) => ({
      list: moved(list, x + mapWidth + gap, y + (height - list.height) / 2),
      map: plainMap(content, { x, y, width: mapWidth, height }, page),
    }),
  };
}
