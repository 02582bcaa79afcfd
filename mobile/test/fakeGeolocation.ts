import { checkMultiple, requestMultiple } from 'react-native-permissions';

const TIMEOUT = { code: 3, message: 'Location request timed out.' };

const watchers = new Map();
let position = null;
let watchCount = 0;

/** Stands in for react-native-geolocation-service. */
export const geolocation = {
  getCurrentPosition: (onFix, onError) => (position ? onFix(position) : onError(TIMEOUT)),
  watchPosition(onFix, onError) {
    watchers.set(++watchCount, { onFix, onError });
    return watchCount;
  },
  clearWatch: id => watchers.delete(id),
};

/** Puts the phone at a point and tells whoever is watching. */
export function movePhone({ lat, lon }, { accuracy = 8, at = Date.now() } = {}) {
  position = { coords: { latitude: lat, longitude: lon, accuracy }, timestamp: at };
  [...watchers.values()].forEach(({ onFix }) => onFix(position));
}

export const failLocation = error =>
  [...watchers.values()].forEach(({ onError }) => onError(error));

export const isWatchingLocation = () => watchers.size > 0;

/** What a check says, and what the traveller answers when asked, in the library's own words. */
export function setLocationPermission(status, answer = status) {
  let current = status;
  const reply = permissions => Object.fromEntries(permissions.map(name => [name, current]));
  jest.mocked(checkMultiple).mockImplementation(async permissions => reply(permissions));
  jest
    .mocked(requestMultiple)
    .mockReset()
    .mockImplementation(async permissions => {
      current = answer;
      return reply(permissions);
    });
}

/** Allowed, with no signal yet. */
export function resetGeolocation() {
  position = null;
  watchers.clear();
  setLocationPermission('granted');
}
