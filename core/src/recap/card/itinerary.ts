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

/** One stop has no route, so its pin stands before its name. */
function loneStop(content: CardContent, page: Page, most: number): Itinerary {
  const { measure, gap, type } = page;
  const [side, indent] = [2 * type.pin, 2 * type.pin + gap / 2];
  const list = stopList(content.stopNames, { width: measure - indent, height: most }, type.stop);
  const height = Math.max(side, list.height);
  return {
    height,
    at: (x, y) => ({
      list: moved(list, x + indent, y + (height - list.height) / 2),
      map: plainMap(content, { x, y, width: side, height }, page),
    }),
  };
}

/** The stops on the left margin and the route on the right, in a band as low as the list allows. */
export function itinerary(
  content: CardContent,
  page: Page,
  least: number,
  most: number,
): Itinerary {
  const { stopNames, route } = content;
  if (stopNames.length === 1) {
    return loneStop(content, page, most);
  }
  const { measure, gap, type } = page;
  const aspect = sketchAspectOf(route);
  const wanted = Math.min(0.48, Math.max(0.3, (aspect * least) / measure));
  const listBeside = (mapShare: number, height: number) =>
    stopList(stopNames, { width: measure * (1 - mapShare) - gap, height }, type.stop);
  // The list gets more height, then more width, before its type gets small.
  let list = listBeside(wanted, least);
  if (list.size < type.stop * 0.9) {
    list = listBeside(Math.min(wanted, 0.36), (least + most) / 2);
  }
  if (list.size < type.stop * 0.78) {
    list = listBeside(Math.min(wanted, 0.26), most);
  }
  const height = Math.max(120, least * Math.min(1, stopNames.length / 4), list.height);
  // A narrow route keeps to the right, and doesn't float in the middle of the band.
  const width = Math.min(measure - list.width - gap, Math.max(1, aspect) * height);
  return {
    height,
    at: (x, y) => ({
      list: moved(list, x, y + (height - list.height) / 2),
      map: plainMap(content, { x: x + measure - width, y, width, height }, page),
    }),
  };
}
