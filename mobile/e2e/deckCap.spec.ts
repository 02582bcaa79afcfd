import type { Page } from '@playwright/test';
import { button, expectAccessible, press, restartWith, SUBSCRIBER, text } from './support/app';
import {
  decisionsOnDevice,
  expectAtRest,
  expectTop,
  openDeck,
  openShortlist,
  pile,
  swipe,
  swipeCards,
  topTitle,
  type Pointer,
} from './support/deck';
import { expect, test } from './support/test';

const paywall = (page: Page) => text(page, "That's 10 places for today");

async function closePaywall(page: Page) {
  await expect(paywall(page)).toBeVisible();
  await press(page, 'Close');
  await expect(pile(page)).toBeVisible();
}

/** The state that acceptance check 1 ends in. */
async function hitTheCapInRome(page: Page, pointer?: Pointer) {
  await page.goto('/');
  await openDeck(page, 'Rome');
  const liked = await swipeCards(page, 'right', 10, pointer);
  const eleventh = (await topTitle(page))!;
  await swipe(page, 'right', pointer);
  await closePaywall(page);
  return { liked, eleventh };
}

for (const pointer of ['mouse', 'touch'] as const) {
  test.describe(`by ${pointer}`, () => {
    test.use({ hasTouch: pointer === 'touch' });

    test('acceptance 1: the 11th right swipe opens the Paywall', async ({ page }) => {
      const { liked, eleventh } = await hitTheCapInRome(page, pointer);
      await expect(text(page, '10/10 today')).toBeVisible();
      await expectTop(page, eleventh);
      await expectAtRest(page, eleventh);
      expect(await decisionsOnDevice(page)).toEqual(liked.map(title => `like ${title}`));
      expect(await swipeCards(page, 'left', 1, pointer)).toEqual([eleventh]);
    });

    test('acceptance 2: the cap is per city', async ({ page }) => {
      await hitTheCapInRome(page, pointer);
      await press(page, 'Back');
      await openDeck(page, 'Paris');
      await swipeCards(page, 'right', 1, pointer);
      await expect(text(page, /^1\/10 today/)).toBeVisible();
      await expect(button(page, 'Shortlist, 1 place')).toBeVisible();
    });

    test('acceptance 3: the cap resets daily', async ({ page }) => {
      await hitTheCapInRome(page, pointer);
      await page.clock.setSystemTime(new Date('2027-01-07T06:00:00Z'));
      await swipeCards(page, 'right', 1, pointer);
      await expect(text(page, /^1\/10 today/)).toBeVisible();
      await expect(button(page, 'Shortlist, 11 places')).toBeVisible();
    });

    test('acceptance 4: Start Trip needs two places', async ({ page }) => {
      await page.goto('/');
      await openDeck(page, 'Rome');
      await swipeCards(page, 'right', 1, pointer);
      await openShortlist(page);
      await expect(button(page, 'Start Trip')).toBeDisabled();
      await expect(text(page, 'Like one more place to start a trip')).toBeVisible();
      await expectAccessible(page);
      await press(page, 'Back');
      await swipeCards(page, 'right', 1, pointer);
      await openShortlist(page);
      await expect(button(page, 'Start Trip')).toBeEnabled();
    });

    test('acceptance 11: a subscriber has no cap', async ({ page }) => {
      await restartWith(page, SUBSCRIBER);
      await openDeck(page, 'Rome');
      await swipeCards(page, 'right', 15, pointer);
      await expect(button(page, 'Shortlist, 15 places')).toBeVisible();
      await expect(text(page, '15 today, no limit')).toBeVisible();
      await expect.poll(() => decisionsOnDevice(page)).toHaveLength(15);
    });
  });
}

test('the buttons, the Story Sheet and the Shortlist obey the cap too', async ({ page }) => {
  const { eleventh } = await hitTheCapInRome(page);
  for (const name of ['Like', 'Must-see']) {
    await press(page, name);
    await closePaywall(page);
  }
  await press(page, 'Read the story');
  await page.getByRole('dialog').getByRole('button', { name: 'Like' }).click();
  await closePaywall(page);
  await expect(page.getByRole('dialog')).toBeHidden();

  await press(page, 'Dismiss');
  await openShortlist(page);
  await page.getByRole('radio', { name: 'Dismissed 1' }).click();
  await press(page, `Like ${eleventh}`);
  await expect(paywall(page)).toBeVisible();
  await press(page, 'Close');
  await expect(text(page, '10/10 today')).toBeVisible();
});

test('Undo after the Paywall takes back the tenth like and frees its slot', async ({ page }) => {
  const { liked, eleventh } = await hitTheCapInRome(page);
  await press(page, 'Undo');
  await expectTop(page, liked[9]);
  await expect(text(page, '9/10 today')).toBeVisible();
  await expectAtRest(page, liked[9]);
  await swipeCards(page, 'left', 1);
  expect(await swipeCards(page, 'right', 1)).toEqual([eleventh]);
  await expect(text(page, '10/10 today')).toBeVisible();
});

test('subscribing at the Paywall lets the same card be liked', async ({ page }) => {
  const { eleventh } = await hitTheCapInRome(page);
  await swipe(page, 'right');
  await press(page, 'Subscribe');
  await expect(text(page, '10 today, no limit')).toBeVisible();
  await expectAtRest(page, eleventh);
  expect(await swipeCards(page, 'right', 1)).toEqual([eleventh]);
});

test("a phone in Los Angeles counts by Tokyo's day, and sees its midnight pass", async ({
  page,
}) => {
  // 23:30 on Wednesday in Tokyo is 06:30 on the phone.
  await page.clock.setSystemTime(new Date('2027-01-06T14:30:00Z'));
  await page.goto('/');
  await openDeck(page, 'Tokyo');
  await swipeCards(page, 'right', 2);
  await expect(text(page, '2/10 today')).toBeVisible();
  await expect(text(page, 'Tomorrow')).toBeVisible();
  await expect(button(page, /Thu 7 Jan from 09:00\. Sunset 16:4\d/)).toBeVisible();

  await page.clock.setSystemTime(new Date('2027-01-06T15:00:05Z'));
  await expect(text(page, /^0\/10 today/)).toBeVisible();
  await expect(text(page, /^Today$/)).toBeVisible();
  await expect(button(page, /Thu 7 Jan from 09:00/)).toBeVisible();
  await expect(button(page, 'Shortlist, 2 places')).toBeVisible();
});
