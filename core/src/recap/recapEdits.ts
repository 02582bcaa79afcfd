import { toTimestamp } from '../model/primitives';
import { MAX_RECAP_PHOTOS, type Crop, type Recap, type RecapPhoto } from '../model/recap';
import type { Trip } from '../model/trip';
import { photoInstantOf, stopAt } from './photoTime';
import { recapDayOf, type RecapDay, type VisitedStop } from './recapDay';

export interface NewPhoto extends Pick<RecapPhoto, 'id' | 'uri' | 'width' | 'height'> {
  /** As the photo library gave it. */
  takenAt: string | null;
}

const withRecap = (trip: Trip, changes: Partial<Recap>): Trip => ({
  ...trip,
  recap: { ...trip.recap, ...changes },
});

const withPhoto = (trip: Trip, id: string, changes: Partial<RecapPhoto>): Trip =>
  withRecap(trip, {
    photos: trip.recap.photos.map(photo => (photo.id === id ? { ...photo, ...changes } : photo)),
  });

function withPhotosMatched(trip: Trip): Trip {
  const day = recapDayOf(trip);
  return withRecap(trip, {
    photos: trip.recap.photos.map(photo =>
      photo.placedByHand || photo.takenAt === null
        ? photo
        : { ...photo, placeId: stopAt(day, Date.parse(photo.takenAt))?.place.id ?? null },
    ),
  });
}

export const styleRecap = (
  trip: Trip,
  style: Partial<Pick<Recap, 'design' | 'size' | 'title' | 'note'>>,
): Trip => withRecap(trip, style);

/** "I was here", or no longer. Photos follow their times to the stops that are then visited. */
export function tickStop(trip: Trip, placeId: string, wasThere: boolean): Trip {
  const others = trip.recap.ticked.filter(id => id !== placeId);
  return withPhotosMatched(withRecap(trip, { ticked: wasThere ? [...others, placeId] : others }));
}

export const roomForPhotos = (trip: Trip): number => MAX_RECAP_PHOTOS - trip.recap.photos.length;

export const hasPhoto = (trip: Trip, id: string): boolean =>
  trip.recap.photos.some(photo => photo.id === id);

/** Adds it last, at the stop where it was taken. */
export function addPhoto(trip: Trip, photo: NewPhoto): Trip {
  if (hasPhoto(trip, photo.id) || roomForPhotos(trip) <= 0) {
    return trip;
  }
  const at = photoInstantOf(photo.takenAt, trip.city.timezone);
  const added: RecapPhoto = {
    ...photo,
    tripId: trip.id,
    placeId: null,
    placedByHand: false,
    takenAt: at === null ? null : toTimestamp(at),
    // Faces and rooftops are more often above the middle than below it.
    crop: { x: 0.5, y: 0.4 },
  };
  return withPhotosMatched(withRecap(trip, { photos: [...trip.recap.photos, added] }));
}

export const removePhoto = (trip: Trip, id: string): Trip =>
  withRecap(trip, { photos: trip.recap.photos.filter(photo => photo.id !== id) });

/** To a stop, or with null to the day as a whole. */
export const placePhoto = (trip: Trip, id: string, placeId: string | null): Trip =>
  withPhoto(trip, id, { placeId, placedByHand: true });

export const cropPhoto = (trip: Trip, id: string, crop: Crop): Trip =>
  withPhoto(trip, id, { crop });

/** Position 0 makes it the cover. */
export function reorderPhoto(trip: Trip, id: string, position: number): Trip {
  const moved = trip.recap.photos.filter(photo => photo.id === id);
  const photos = trip.recap.photos.filter(photo => photo.id !== id);
  photos.splice(Math.max(0, position), 0, ...moved);
  return withRecap(trip, { photos });
}

/** Null for the day as a whole, which also takes a photo whose stop was unticked. */
export const stopOfPhoto = (day: RecapDay, photo: RecapPhoto): VisitedStop | null =>
  day.visited.find(stop => stop.place.id === photo.placeId) ?? null;
