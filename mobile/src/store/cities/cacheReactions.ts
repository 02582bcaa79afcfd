import { cachePhoto, evictCityPhotos } from '../../device/photoCache';
import { loadStory } from '../stories/storiesSlice';
import { tripChanged } from '../trips/tripsSlice';
import type { Listen } from '../types';
import { cityOpened, selectRecentCities } from './citiesSlice';

const CITIES_WITH_PHOTOS = 20;

export function evictOldCityPhotos(listen: Listen): void {
  listen({
    actionCreator: cityOpened,
    effect: async (_action, { getState }) => {
      const oldest = selectRecentCities(getState()).slice(CITIES_WITH_PHOTOS);
      await Promise.all(oldest.map(city => evictCityPhotos(city.id)));
    },
  });
}

/** A trip that is saved or set off on takes its stops' photos and stories with it. */
export function cacheTripContent(listen: Listen): void {
  listen({
    actionCreator: tripChanged,
    effect: async ({ payload: trip }, { dispatch, getOriginalState }) => {
      if (trip.state === 'draft' || trip.state === getOriginalState().trips[trip.id]?.state) {
        return;
      }
      for (const place of trip.places.filter(({ id }) =>
        trip.stops.some(stop => stop.placeId === id),
      )) {
        await Promise.all([
          dispatch(loadStory(place)),
          place.photoUrl && cachePhoto(place.cityId, place.photoUrl),
        ]);
      }
    },
  });
}
