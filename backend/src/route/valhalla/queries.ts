import { WALKING_KMH, type LatLon } from '@walkday/core';

const ON_FOOT = {
  costing: 'pedestrian',
  costing_options: { pedestrian: { walking_speed: WALKING_KMH, use_ferry: 0 } },
};

const toLocations = (points: readonly LatLon[]) =>
  points.map(({ lat, lon }) => ({
    lat,
    lon,
    // Without a cutoff, a point far out at sea is silently moved to the shore.
    search_cutoff: 300,
    // A sight above a tunnel would otherwise be reached through it, by a detour of kilometres.
    search_filter: { exclude_tunnel: true },
  }));

/** Also the query of `locate`. */
export const routeQuery = (points: readonly LatLon[]) => ({
  ...ON_FOOT,
  locations: toLocations(points),
});

export function matrixQuery(points: readonly LatLon[]) {
  const locations = toLocations(points);
  return { ...ON_FOOT, sources: locations, targets: locations, verbose: false };
}
