import { expect, type Page } from '@playwright/test';
import { tripThrough } from '../../../core/test/walks';
import { findBuiltInCity, loadStarterDeck, placeInTrip } from '../../../core/src';
import { button, openTab, press, restartWith } from './app';

export const SUBSCRIBED = {
  'entitlement/current': {
    pro: true,
    plan: 'annual',
    expiresAt: null,
    checkedAt: '2027-01-06T06:00:00Z',
  },
};

/** A saved trip through a built-in city's places, named by title, with every leg estimated. */
export async function savedTrip(
  cityId: string,
  titles: string[],
  start?: { lat: number; lon: number },
) {
  const deck = await loadStarterDeck(cityId);
  const places = titles.map(title => deck.find(place => place.title === title));
  return tripThrough(places, { city: findBuiltInCity(cityId), start });
}

export const placesOf = trip => trip.stops.map(stop => placeInTrip(trip, stop.placeId));

/** Starts the app with the trip stored, and opens its Day Plan. */
export async function openSavedTrip(page: Page, trip, records = {}) {
  await restartWith(page, { [`trip/${trip.id}`]: trip, ...records });
  await openFromTrips(page, trip);
}

export async function openFromTrips(page: Page, trip) {
  await openTab(page, 'Trips');
  await button(page, new RegExp(`^${trip.name}`)).click();
}

/** Every record on the device, by key. */
export const storedRecords = (page: Page) =>
  page.evaluate(async () => {
    const done = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('walkday'));
    const store = database
      .transaction(database.objectStoreNames[0])
      .objectStore(database.objectStoreNames[0]);
    const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
    database.close();
    return Object.fromEntries(keys.map((key, index) => [key, JSON.parse(values[index]).data]));
  });

export const storedTrip = async (page: Page, id: string) =>
  (await storedRecords(page))[`trip/${id}`];

export const standAt = (page: Page, { lat, lon }, accuracy = 8) =>
  page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });

export async function allowLocationAt(page: Page, point) {
  await page.context().grantPermissions(['geolocation']);
  await standAt(page, point);
}

/** Moves the phone and waits until the page has the fix, since a browser drops fixes that pile up. */
export async function stepTo(page: Page, point) {
  await standAt(page, point);
  await page.evaluate(
    latitude =>
      new Promise(resolve => {
        const watch = navigator.geolocation.watchPosition(({ coords }) => {
          if (coords.latitude === latitude) {
            navigator.geolocation.clearWatch(watch);
            setTimeout(resolve);
          }
        });
      }),
    point.lat,
  );
}

const visible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

/** Its `data-stops`, `data-layers` and `data-pitch` say what the renderer drew. */
export const map = (page: Page) => visible(page, 'map');
export const cue = (page: Page) => visible(page, 'cue');
export const nextStop = (page: Page) => visible(page, 'next-stop');
export const arrival = (page: Page) => visible(page, 'arrival');

/** From the Navigation screen to the recap, whether or not stops are left. */
export async function endDay(page: Page) {
  await expect(button(page, 'End day')).toBeVisible();
  const hasStopsLeft = await nextStop(page).isVisible();
  await press(page, 'End day');
  if (hasStopsLeft) {
    await press(page, 'End and see recap');
  }
}
