import type { Rect } from './cardTypes';
import { sum } from '../sum';

/** A picture, or pictures side by side or one above another, with the shape that they make uncropped. */
type Group = { aspect: number } & ({ index: number } | { across: boolean; parts: Group[] });

const lengthOf = (group: Group, across: boolean) => (across ? group.aspect : 1 / group.aspect);

function groupOf(across: boolean, parts: Group[]): Group {
  const length = sum(parts.map(part => lengthOf(part, across)));
  return parts.length === 1 ? parts[0]! : { across, parts, aspect: across ? length : 1 / length };
}

/** Every way to cut `pictures`, in order, into rows of `least` to `most`. */
function rowings(pictures: Group[], least: number, most: number): Group[][] {
  if (pictures.length === 0) {
    return [[]];
  }
  const ways: Group[][] = [];
  for (let count = least; count <= Math.min(most, pictures.length); count++) {
    const row = groupOf(true, pictures.slice(0, count));
    ways.push(...rowings(pictures.slice(count), least, most).map(rest => [row, ...rest]));
  }
  return ways;
}

const MOST_BESIDE_COVER = 6;

/** The cover at the top left, some pictures stacked beside it, and the rest in rows under them. */
function arrangementsOf([cover, ...others]: Group[]): Group[] {
  const all: Group[] = [];
  for (let beside = 0; beside <= Math.min(MOST_BESIDE_COVER, others.length); beside++) {
    const under = others.slice(beside);
    const rowsUnder = rowings(under, Math.min(2, Math.max(1, under.length)), 5);
    for (const side of rowings(others.slice(0, beside), 1, 2)) {
      const head = groupOf(true, beside ? [cover!, groupOf(false, side)] : [cover!]);
      all.push(...rowsUnder.map(rows => groupOf(false, [head, ...rows])));
    }
  }
  return all;
}

function cut(group: Group, frame: Rect, gap: number, tiles: Rect[]): Rect[] {
  if ('index' in group) {
    tiles[group.index] = frame;
    return tiles;
  }
  const { across, parts } = group;
  const room = (across ? frame.width : frame.height) - gap * (parts.length - 1);
  let start = across ? frame.x : frame.y;
  for (const part of parts) {
    const end = start + (room * lengthOf(part, across)) / lengthOf(group, across);
    // Whole pixels keep the gaps even and the edges sharp.
    const [from, length] = [Math.round(start), Math.round(end) - Math.round(start)];
    const piece = across ? { x: from, width: length } : { y: from, height: length };
    cut(part, { ...frame, ...piece }, gap, tiles);
    start = end + gap;
  }
  return tiles;
}

/** Low when little is cropped away, the cover leads, and the other tiles are of a size. */
function awkwardness(tiles: readonly Rect[], aspects: readonly number[]): number {
  const areas = tiles.map(tile => Math.max(1, tile.width * tile.height));
  const [cover, ...others] = areas;
  const cropped = tiles.map(
    (tile, index) => Math.log(Math.max(1, tile.width) / tile.height / aspects[index]!) ** 2,
  );
  if (others.length === 0) {
    return 0;
  }
  const lead = Math.log(cover! / Math.max(...others) / 3) ** 2;
  const unevenness = Math.log(Math.max(...others) / Math.min(...others)) ** 2;
  return (4 * sum(cropped)) / tiles.length + 0.4 * lead + 0.25 * unevenness;
}

/** Tiles that fill `frame`, one for each aspect ratio, in reading order. */
export function mosaic(aspects: readonly number[], frame: Rect, gap: number): Rect[] {
  // A panorama is cropped rather than left as a sliver.
  const shapes = aspects.map(aspect => Math.min(1.5, Math.max(0.72, aspect)));
  if (shapes.length === 0) {
    return [];
  }
  return arrangementsOf(shapes.map((aspect, index) => ({ aspect, index })))
    .map(group => cut(group, frame, gap, []))
    .map(tiles => ({ tiles, cost: awkwardness(tiles, shapes) }))
    .reduce((best, next) => (next.cost < best.cost ? next : best)).tiles;
}
