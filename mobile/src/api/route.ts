import { walkMatrixSchema, walkRouteSchema, type LatLon } from '@walkday/core';
import { request } from './client';

/** Nothing but the two numbers leaves the phone, whatever else a point carries. */
const bodyOf = (points: readonly LatLon[]) => ({
  coordinates: points.map(({ lat, lon }) => ({ lat, lon })),
});

export const fetchWalk = (points: readonly LatLon[]) =>
  request(walkRouteSchema, { method: 'post', url: '/route/walk', data: bodyOf(points) });

export const fetchMatrix = (points: readonly LatLon[]) =>
  request(walkMatrixSchema, { method: 'post', url: '/route/matrix', data: bodyOf(points) });
