import { distanceMeters, type LatLon, type Trip } from '@walkday/core';

/** The place of the trip that is closest to `point`, as the crow flies. */
export const nearestPlace = (trip: Trip, point: LatLon) =>
  trip.places
    .map(place => ({ title: place.title, meters: distanceMeters(point, place) }))
    .sort((one, other) => one.meters - other.meters)[0];
