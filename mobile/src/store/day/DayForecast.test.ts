import { findBuiltInCity, finish, loadStarterDeck, planTrip, wishFor } from '@walkday/core';
import { DayForecast } from './DayForecast';

const SETTING = { city: findBuiltInCity('rome'), date: '2027-01-06', startTime: '09:00' };

test('after looking ahead, either fate of the top card finds its plan and the next cost ready', async () => {
  const [liked, top, next] = await loadStarterDeck('rome');
  const ifDismissed = [wishFor(liked)];
  const ifLiked = [wishFor(top), wishFor(liked)];
  const forecast = new DayForecast(SETTING);
  finish(forecast.lookAhead(ifDismissed, top, next));
  for (const wishes of [ifDismissed, ifLiked]) {
    const afresh = more =>
      finish(planTrip({ ...SETTING, id: 'a', name: '', now: 0, wishes: [...wishes, ...more] }));
    expect(forecast.knownPlan(wishes).stops).toEqual(afresh([]).stops);
    expect(forecast.knownCard(wishes, next).trip.stops).toEqual(afresh([wishFor(next)]).stops);
  }
  expect(forecast.knownPlan([wishFor(top, { mustSee: true }), wishFor(liked)])).toBeUndefined();
});

test('old plans are forgotten, so a long session holds no more than a short one', async () => {
  const places = await loadStarterDeck('rome');
  const forecast = new DayForecast(SETTING);
  places.forEach(place => finish(forecast.card([], place)));
  expect(forecast.knownCard([], places[0])).toBeUndefined();
  expect(forecast.knownCard([], places.at(-1))).toBeDefined();
});
