import { decodePolyline } from '../geo/polyline';
import { distanceMeters, toPlane, wrapDegrees, type PlanePoint } from '../geo/sphere';
import type { LatLon } from '../model/primitives';

/** The furthest from a line that `spotsNear` is sure to find it. */
export const SEARCH_RADIUS_METERS = 65;
const CELL_METERS = 80;
const SAMPLE_METERS = 2 * (CELL_METERS - SEARCH_RADIUS_METERS);
/** Far finer than a phone can tell, and coarser than a polyline's rounding. */
const SIMPLIFY_METERS = 1.5;
/** Simplifying is quadratic at worst, so it takes a long line in pieces. */
const MAX_SPAN_POINTS = 128;

interface Corner extends LatLon, PlanePoint {
  /** Metres from the start, measured on the full line as its maneuvers are. */
  along: number;
}

/** A leg's line, prepared once so that a fix costs the same however many points it has. */
export interface Line {
  corners: Corner[];
  /** For each grid cell, the segments that pass through it or a neighbour. */
  cells: Map<number, number[]>;
  length: number;
}

export interface Spot {
  along: number;
  /** Metres from the point that was asked about. */
  offset: number;
}

const mix = (from: number, to: number, share: number) => from + (to - from) * share;

const shareOf = (from: Corner, to: Corner, along: number) =>
  to.along > from.along ? (along - from.along) / (to.along - from.along) : 0;

const cellOf = (x: number, y: number) =>
  Math.floor(x / CELL_METERS) * 32_768 + Math.floor(y / CELL_METERS);

/** Douglas–Peucker, comparing points at equal distances along, so that a doubling back survives. */
function simplified(points: Corner[]): Corner[] {
  const end = points.length - 1;
  const isKept = points.map((_point, index) => index % MAX_SPAN_POINTS === 0 || index === end);
  const spans: [number, number][] = [];
  for (let first = 0; first < end; first += MAX_SPAN_POINTS) {
    spans.push([first, Math.min(end, first + MAX_SPAN_POINTS)]);
  }
  for (let span = spans.pop(); span; span = spans.pop()) {
    const [first, last] = span;
    const [from, to] = [points[first]!, points[last]!];
    let worst = { index: -1, error: SIMPLIFY_METERS };
    for (let index = first + 1; index < last; index++) {
      const { x, y, along } = points[index]!;
      const share = shareOf(from, to, along);
      const error = Math.hypot(x - mix(from.x, to.x, share), y - mix(from.y, to.y, share));
      if (error > worst.error) {
        worst = { index, error };
      }
    }
    if (worst.index >= 0) {
      isKept[worst.index] = true;
      spans.push([first, worst.index], [worst.index, last]);
    }
  }
  return points.filter((_point, index) => isKept[index]);
}

function gridOf(corners: Corner[]): Line['cells'] {
  const cells = new Map<number, number[]>();
  corners.slice(1).forEach((to, segment) => {
    const from = corners[segment]!;
    const samples = Math.max(1, Math.ceil((to.along - from.along) / SAMPLE_METERS));
    for (let sample = 0; sample <= samples; sample++) {
      const x = mix(from.x, to.x, sample / samples);
      const y = mix(from.y, to.y, sample / samples);
      for (const east of [-CELL_METERS, 0, CELL_METERS]) {
        for (const north of [-CELL_METERS, 0, CELL_METERS]) {
          const cell = cellOf(x + east, y + north);
          const segments = cells.get(cell) ?? [];
          if (segments.at(-1) !== segment) {
            segments.push(segment);
            cells.set(cell, segments);
          }
        }
      }
    }
  });
  return cells;
}

/** Null for a line with fewer than two points, which can't be followed. */
export function lineOf(polyline: string): Line | null {
  const points = decodePolyline(polyline);
  if (points.length < 2) {
    return null;
  }
  let along = 0;
  const corners = simplified(
    points.map((point, index) => {
      along += distanceMeters(points[index - 1] ?? point, point);
      const { x, y } = toPlane(point, points[0]!);
      return { lat: point.lat, lon: point.lon, x, y, along };
    }),
  );
  return { corners, cells: gridOf(corners), length: along };
}

/** The nearest spot of each segment that comes within `meters` of `point`. */
export function spotsNear({ corners, cells }: Line, point: LatLon, meters: number): Spot[] {
  const { x, y } = toPlane(point, corners[0]!);
  const spots: Spot[] = [];
  for (const segment of cells.get(cellOf(x, y)) ?? []) {
    const from = corners[segment]!;
    const to = corners[segment + 1]!;
    const east = to.x - from.x;
    const north = to.y - from.y;
    const reach = ((x - from.x) * east + (y - from.y) * north) / (east ** 2 + north ** 2 || 1);
    const share = Math.min(1, Math.max(0, reach));
    const offset = Math.sqrt((from.x + east * share - x) ** 2 + (from.y + north * share - y) ** 2);
    if (offset <= meters) {
      spots.push({ along: mix(from.along, to.along, share), offset });
    }
  }
  return spots;
}

/** The index of the first item that lies beyond `along`, in a list that is ordered by it. */
export function firstBeyond<T>(items: readonly T[], alongOf: (item: T) => number, along: number) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (alongOf(items[middle]!) > along) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

export function pointAlong({ corners, length }: Line, meters: number): LatLon {
  const along = Math.min(length, Math.max(0, meters));
  const next = firstBeyond(corners, corner => corner.along, along);
  const from = corners[next - 1]!;
  const to = corners[next] ?? from;
  const share = shareOf(from, to, along);
  return {
    lat: mix(from.lat, to.lat, share),
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * share),
  };
}
