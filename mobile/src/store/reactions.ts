import { cacheTripContent, evictOldCityPhotos } from './cities/cacheReactions';
import { routeEstimatedLegs } from './routing/routeTrip';
import type { Listen } from './types';

/** What one feature does when another acts, such as fetching photos when a trip is saved. */
export const REACTIONS: ((listen: Listen) => void)[] = [
  // Routing
  routeEstimatedLegs,
  // Caches
  cacheTripContent,
  evictOldCityPhotos,
];
