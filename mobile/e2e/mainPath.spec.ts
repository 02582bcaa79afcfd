import { button, openTab, press, text } from './support/app';
import { likeCards, openDeck, planDay, startTrip } from './support/deck';
import { dragStopOver, part, reopenPlan, stopTimes, stopTitles } from './support/plan';
import { expect, test } from './support/test';

test('cards swiped in Rome become a timed day that is still in Trips after a restart', async ({
  page,
}) => {
  await page.goto('/');
  await openDeck(page, 'Rome');
  const liked = await likeCards(page, 4);
  await startTrip(page);

  await expect(stopTimes(page)).toHaveText(liked.map(() => /^\d\d:\d\d$/));
  await expect(part(page, 'plan-sunset')).toContainText('16:54');
  const titles = await stopTitles(page).allTextContents();
  const times = await stopTimes(page).allTextContents();
  expect([...titles].sort()).toEqual([...liked].sort());
  expect(times).toEqual([...times].sort());

  await press(page, 'Save');
  await expect(button(page, 'Saved')).toBeDisabled();
  await page.reload();
  await reopenPlan(page, 'A day in Rome');
  await expect(stopTitles(page)).toHaveText(titles);
  await expect(stopTimes(page)).toHaveText(times);
});

test('an edited draft is not left without a question', async ({ page }) => {
  await page.goto('/');
  await planDay(page, 'Rome', 3);
  await press(page, 'Back');
  await press(page, 'Start Trip');

  await expect(stopTitles(page)).toHaveCount(3);
  const [first, second] = await stopTitles(page).allTextContents();
  await dragStopOver(page, first, second);
  await page.mouse.up();
  await expect(stopTitles(page).first()).toHaveText(second);
  await press(page, 'Back');
  await press(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(stopTitles(page).first()).toHaveText(second);

  await press(page, 'Back');
  await press(page, 'Save and leave');
  await expect(text(page, 'Saved to Trips')).toBeVisible();
  await expect(button(page, 'Start Trip')).toBeVisible();
  await page.reload();
  await reopenPlan(page, 'A day in Rome');
  await expect(stopTitles(page).first()).toHaveText(second);
});

test('a discarded draft leaves no trip', async ({ page }) => {
  await page.goto('/');
  await planDay(page, 'Rome', 2);
  await press(page, 'Add a lunch break');
  await expect(button(page, 'Undo the last change')).toBeEnabled();
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(button(page, 'Start Trip')).toBeVisible();
  await page.reload();
  await openTab(page, 'Trips');
  await expect(text(page, 'No trips yet')).toBeVisible();
});
