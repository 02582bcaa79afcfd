import {
  decodePolyline,
  distanceMeters,
  encodePolyline,
  wrapDegrees,
  type Leg,
  type ManeuverKind,
} from '@walkday/core';
import type { ValhallaLeg, ValhallaManeuver } from './answers';

/** Valhalla's maneuver types, by the arrow that they show. */
const TYPES: Record<ManeuverKind, number[]> = {
  depart: [1, 2, 3],
  arrive: [4, 5, 6],
  straight: [7, 8, 17, 22],
  slightRight: [9, 23],
  right: [10],
  sharpRight: [11],
  uTurn: [12, 13],
  sharpLeft: [14],
  left: [15],
  slightLeft: [16, 24],
};

const KIND_OF_TYPE = new Map(
  Object.entries(TYPES).flatMap(([kind, types]) =>
    types.map(type => [type, kind as ManeuverKind] as const),
  ),
);

/** Stairs, lifts, doors and roundabouts name no direction, so theirs comes from the angle. */
function kindOfTurn({ bearing_before: before, bearing_after: after }: ValhallaManeuver) {
  const turn = before === undefined || after === undefined ? 0 : wrapDegrees(after - before);
  const [slight, plain, sharp] =
    turn < 0
      ? (['slightLeft', 'left', 'sharpLeft'] as const)
      : (['slightRight', 'right', 'sharpRight'] as const);
  const angle = Math.abs(turn);
  if (angle <= 20) {
    return 'straight';
  }
  if (angle <= 45) {
    return slight;
  }
  return angle <= 135 ? plain : sharp;
}

/** Rounds as Valhalla's matrix does first, so that a pair's leg and its cell agree. */
export const toMinutes = (seconds: number): number => Math.ceil(Math.floor(seconds) / 60);

export const toMeters = (kilometers: number): number => Math.round(kilometers * 1000);

export function toLeg({ shape, summary, maneuvers }: ValhallaLeg): Leg {
  // Read at our precision of 5, Valhalla's line comes out ten times too large.
  const polyline = encodePolyline(
    decodePolyline(shape).map(({ lat, lon }) => ({ lat: lat / 10, lon: lon / 10 })),
  );
  // Measured on the rounded line, which is the one that the app follows.
  let walked = 0;
  const line = decodePolyline(polyline).map((point, index, points) => {
    walked += distanceMeters(points[index - 1] ?? point, point);
    return { ...point, atMeters: Math.round(walked * 10) / 10 };
  });

  return {
    minutes: toMinutes(summary.time),
    meters: toMeters(summary.length),
    polyline,
    estimated: false,
    maneuvers: maneuvers.map(maneuver => {
      const point = line[maneuver.begin_shape_index];
      if (!point) {
        throw new Error('A maneuver lies beyond the end of its line');
      }
      return {
        kind: KIND_OF_TYPE.get(maneuver.type) ?? kindOfTurn(maneuver),
        street: (maneuver.begin_street_names ?? maneuver.street_names)?.[0] ?? '',
        instruction: maneuver.instruction,
        ...point,
      };
    }),
  };
}
