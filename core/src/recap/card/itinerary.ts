import { layoutSketch, sketchAspectOf } from '../../sketch';
import { moved, type Block } from './block';
import type { CardContent, CardMap, Rect } from './cardTypes';
import type { Page } from './page';
import { stopList } from './stopList';

export function plainMap({ route }: CardContent, frame: Rect, { type }: Page): CardMap {
  const pinRadius = type.pin * Math.min(1, Math.max(0.72, 1.25 - route.stops.length / 30));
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
  const isOneStop = content.stopNames.length === 1;
  const wanted = isOneStop
    ? (2 * type.pin) / measure
    : Math.min(0.48, Math.max(0.3, (sketchAspectOf(content.route) * least) / measure));
  const gutter = isOneStop ? gap / 2 : gap * 1.3;
  const split = (share: number, height: number) => {
    const box = { width: measure * (1 - share) - gutter, height };
    return { mapWidth: measure * share, list: stopList(content.stopNames, box, type.stop) };
  };
  // The list gets more height, then more width, before its type gets small.
  let band = split(wanted, least);
  if (band.list.size < type.stop * 0.84) {
    band = split(Math.min(wanted, 0.36), (least + most) / 2);
  }
  if (band.list.size < type.stop * 0.78) {
    band = split(Math.min(wanted, 0.26), most);
  }
  const { mapWidth, list } = band;
  const mapHeight = isOneStop
    ? 2 * type.pin
    : Math.max(120, least * Math.min(1, content.stopNames.length / 4));
  const height = Math.max(mapHeight, list.height);
  return {
    height,
    at: (x, y) => ({
      list: moved(list, x + mapWidth + gutter, y + (height - list.height) / 2),
      map: plainMap(content, { x, y, width: mapWidth, height }, page),
    }),
  };
}
