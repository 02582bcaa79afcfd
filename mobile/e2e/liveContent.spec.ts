import { goOffline, press, storedRecords, text } from './support/app';
import { openDeck, pile, startTrip, topTitle } from './support/deck';
import { stopTitles } from './support/plan';
import { addressOf, WIKI_BACKEND_PORT } from './support/ports';
import { expect, test } from './support/test';

test.skip(!process.env.TEST_WIKI_URL, 'Needs the wiki that scripts/with-mediawiki.sh starts');
test.use({ baseURL: addressOf(WIKI_BACKEND_PORT) });

test("Kyoto's deck shows the guide's Higashiyama listings, and they can be planned", async ({
  page,
}) => {
  await page.goto('/');
  await openDeck(page, 'Kyoto');
  const fromGuide = async () =>
    ((await storedRecords(page))['deck/kyoto']?.places ?? []).filter(
      place =>
        /Wikivoyage/.test(place.sourceAttribution) && place.hours.length > 0 && place.localName,
    );
  await expect.poll(async () => (await fromGuide()).length, { timeout: 60_000 }).toBeGreaterThan(5);
  const listings = await fromGuide();

  const liked = [];
  while (liked.length < 3) {
    const title = await topTitle(page);
    const listing = listings.find(place => place.title === title);
    if (listing) {
      await expect(pile(page)).toContainText(listing.localName);
      await expect(pile(page)).toContainText(/Today \d\d:\d\d|Open all day/);
      liked.push(title);
    }
    await press(page, listing ? 'Like' : 'Dismiss');
    await expect.poll(() => topTitle(page)).not.toBe(title);
  }
  await startTrip(page);
  await expect(stopTitles(page)).toHaveCount(3);
  expect((await stopTitles(page).allTextContents()).sort()).toEqual(liked.sort());
});

test('an open deck picks up real photos with their credit, and keeps them offline', async ({
  page,
}) => {
  const photo = pile(page).locator('img[src^="blob:"]').first();
  await page.goto('/');
  await openDeck(page, 'Rome');
  await press(page, 'Dismiss');
  await expect(photo).toBeVisible({ timeout: 60_000 });
  await press(page, /^Undo/);
  await expect(text(page, /Urse Ovidiu/).first()).toBeVisible();

  await goOffline(page);
  await page.route(`${process.env.TEST_WIKI_URL}/**`, route => route.abort());
  await page.reload();
  await openDeck(page, 'Rome');
  await expect(photo).toBeVisible();
});
