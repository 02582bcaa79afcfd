import { createSelector } from '@reduxjs/toolkit';
import type { City, Trip } from '@walkday/core';
import type { RootState } from '../types';

const STATE_ORDER: Trip['state'][] = ['active', 'saved', 'completed'];

/** The walk last under way, then the next days first, then the latest memories first. */
function byRelevance(a: Trip, b: Trip): number {
  if (a.state === 'active' && b.state === 'active') {
    return Date.parse(b.updatedAt) - Date.parse(a.updatedAt);
  }
  const byDate = `${a.date} ${a.startTime}`.localeCompare(`${b.date} ${b.startTime}`);
  return (
    STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state) ||
    (a.state === 'saved' ? byDate : -byDate)
  );
}

const selectSavedTrips = createSelector(
  (state: RootState) => state.trips,
  trips =>
    Object.values(trips)
      .filter(trip => trip.state !== 'draft')
      .sort(byRelevance),
);

export const selectTripsByCity = createSelector(selectSavedTrips, trips => {
  const groups = new Map<string, { key: string; city: City; data: Trip[] }>();
  for (const trip of trips) {
    const group = groups.get(trip.cityId) ?? { key: trip.cityId, city: trip.city, data: [] };
    group.data.push(trip);
    groups.set(trip.cityId, group);
  }
  return [...groups.values()];
});

export const selectTripUnderWay = (state: RootState): Trip | undefined =>
  selectSavedTrips(state).find(trip => trip.state === 'active');
