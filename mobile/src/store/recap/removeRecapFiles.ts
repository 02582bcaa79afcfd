import { clearSharedCards } from '../../device/cardShare';
import { deleteKeptPhotos } from '../../device/recapPhotos';
import { storedRecordsLoaded } from '../lifecycle';
import { tripDeleted } from '../trips/tripsSlice';
import type { Listen } from '../types';

export function removeRecapFiles(listen: Listen): void {
  listen({ actionCreator: tripDeleted, effect: ({ payload: tripId }) => deleteKeptPhotos(tripId) });
  listen({ actionCreator: storedRecordsLoaded, effect: clearSharedCards });
}
