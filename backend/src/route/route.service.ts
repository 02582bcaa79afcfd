import { Injectable } from '@nestjs/common';
import {
  decodePolyline,
  encodePolyline,
  estimateLeg,
  type LatLon,
  type WalkRoute,
} from '@walkday/core';
import { isRouted, StreetRouter } from './street-router';

@Injectable()
export class RouteService {
  constructor(private readonly router: StreetRouter) {}

  /** A leg that can't be routed is estimated, and the others stay routed. */
  async walk(points: readonly LatLon[]): Promise<WalkRoute> {
    const whole = await this.router.legs(points);
    const legs = await Promise.all(
      points.slice(1).map(async (to, index) => {
        const from = points[index] as LatLon;
        if (isRouted(whole)) {
          return whole[index] ?? estimateLeg(from, to);
        }
        const tryAlone = whole === 'unroutable' && points.length > 2;
        const alone = tryAlone ? await this.router.legs([from, to]) : whole;
        return (isRouted(alone) && alone[0]) || estimateLeg(from, to);
      }),
    );
    return { polyline: encodePolyline(legs.flatMap(leg => decodePolyline(leg.polyline))), legs };
  }
}
