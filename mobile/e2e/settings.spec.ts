import { randomUUID } from 'node:crypto';
import { button, goOffline, goOnline, openTab, press, text } from './support/app';
import { expect, test } from './support/test';

const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();

async function submitAccount(page, email, action) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('seven hills of Rome');
  await press(page, action);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Settings');
});

test('an account is created, survives a launch with no connection, and is deleted', async ({
  page,
}) => {
  const email = `${randomUUID()}@example.com`;
  await press(page, 'Sign in');
  await page.getByRole('radio', { name: "I'm new" }).click();
  await submitAccount(page, email.toUpperCase(), 'Create account');
  await expect(text(page, email)).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expect(text(page, /Carrying on in local mode/)).toBeVisible();

  await goOnline(page);
  const checked = page.waitForResponse('**/auth/me');
  await page.reload();
  expect((await checked).status()).toBe(200);
  await openTab(page, 'Settings');
  await press(page, 'Delete account');
  await confirm(page, 'Delete account');
  await press(page, 'Sign in');
  await submitAccount(page, email, 'Sign in');
  await expect(text(page, /don't match an account/)).toBeVisible();
});

test('a failed purchase leaves the traveller free', async ({ page }) => {
  await press(page, 'Fail the next purchase');
  await press(page, 'See plans');
  await expect(text(page, /takes no payment/)).toBeVisible();
  await press(page, 'Subscribe');
  await expect(text(page, /didn't go through/)).toBeVisible();
  await press(page, 'Close');
  await expect(text(page, 'Free plan').first()).toBeVisible();
});

test('a purchase is restored after local data is deleted, until it expires', async ({ page }) => {
  await press(page, 'See plans');
  await press(page, 'Subscribe');
  await expect(text(page, 'Monthly · until')).toBeVisible();
  await press(page, 'Delete local data');
  await confirm(page, 'Delete everything');
  await expect(text(page, 'Local data deleted')).toBeVisible();
  await expect(button(page, 'See plans')).toBeVisible();
  await press(page, 'Restore purchase');
  await expect(text(page, 'Monthly · until')).toBeVisible();

  await page.clock.setSystemTime(new Date('2027-02-08T06:00:00Z'));
  await page.reload();
  await openTab(page, 'Settings');
  await expect(text(page, /Your subscription ended on/)).toBeVisible();
  await press(page, 'Restore purchase');
  await expect(text(page, /no active subscription/)).toBeVisible();
});

test('a tap beside a sheet closes it, and does not reach the screen behind', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  const behind = await page.getByRole('button', { name: 'See plans' }).boundingBox();
  await press(page, 'Delete local data');
  await page.getByRole('button', { name: 'Cancel' }).hover();
  await page.mouse.click(behind.x + 100, behind.y + 20);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Subscribe' })).toHaveCount(0);
});
