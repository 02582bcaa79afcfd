import { findBuiltInCity, finish, loadStarterDeck, planTrip, wishFor } from '@walkday/core';

/** A real plan of a built-in city's first places, saved. */
export async function savedTrip(id: string, cityId = 'rome', fields = {}) {
  const city = findBuiltInCity(cityId);
  const wishes = (await loadStarterDeck(cityId)).slice(0, 3).map(place => wishFor(place));
  const request = {
    id,
    name: `A day in ${city.name}`,
    city,
    wishes,
    date: '2027-01-06',
    startTime: '09:00',
    now: Date.now(),
  };
  return { ...finish(planTrip(request)), state: 'saved', ...fields };
}
