import { button, openTab, press, restartWith, storedRecords, text } from './support/app';
import { romeTrip } from './support/plan';
import { expect, test } from './support/test';

test('acceptance 12: a deleted trip is gone after a restart', async ({ page }) => {
  const [doomed, kept] = ['Monday walk', 'Tuesday walk'].map((name, index) =>
    romeTrip(undefined, { id: `t${index}`, name }),
  );
  await restartWith(page, { 'trip/t0': doomed, 'trip/t1': kept });
  await openTab(page, 'Trips');
  await press(page, 'Delete Monday walk');
  await press(page, 'Cancel');
  await press(page, 'Delete Monday walk');
  await press(page, 'Delete trip');
  await expect(text(page, 'Trip deleted')).toBeVisible();
  await expect.poll(() => storedRecords(page)).not.toHaveProperty('trip/t0');

  await page.reload();
  await openTab(page, 'Trips');
  await expect(button(page, /^Tuesday walk/)).toBeVisible();
  await expect(button(page, /^Monday walk/)).toHaveCount(0);
});
