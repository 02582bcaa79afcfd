import sharp from 'sharp';
import { enterAirplaneMode, openTab, press, storedRecords, text } from './support/app';
import { planDay } from './support/deck';
import { allowLocationAt, arrival, endDay, nextStop, placesOf, stepTo } from './support/guidance';
import { stopTitles } from './support/plan';
import { card, exportCard } from './support/recap';
import { expect, test } from './support/test';

test('a whole day with no connection: swipe, plan, walk, recap, share', async ({ page }) => {
  await allowLocationAt(page, { lat: 41.8933, lon: 12.4829 });
  await page.goto('/');
  await enterAirplaneMode(page);
  await openTab(page, 'Settings');
  await press(page, 'Grant subscription');
  await openTab(page, 'Cities');

  await planDay(page, 'Rome', 3);
  await expect(stopTitles(page)).toHaveCount(3);
  await page.clock.setSystemTime(new Date('2027-01-06T08:00:00Z'));
  await press(page, 'Go');
  await expect(nextStop(page)).toBeVisible();

  const records = await storedRecords(page);
  const places = placesOf(records[Object.keys(records).find(key => key.startsWith('trip/'))]);
  for (const place of places) {
    await expect(nextStop(page)).toContainText(place.title);
    await stepTo(page, place);
    await expect(arrival(page)).toContainText(place.title);
    if (place !== places.at(-1)) {
      await press(page, 'Continue');
    }
  }
  await endDay(page);

  await expect(text(page, 'Your day')).toBeVisible();
  for (const { title } of places) {
    await expect(card(page)).toContainText(title);
  }
  expect(await sharp(await exportCard(page)).metadata()).toMatchObject({
    width: 1080,
    height: 1920,
  });
});
