import { expect, type Page } from '@playwright/test';
import type { Place } from '@walkday/core';
import { button, openCity, part, press, restartWith } from './app';
import { servePlaces, storedDeck } from './deckData';

export const pile = (page: Page) => part(page, 'card-pile');

export const meter = (page: Page) => part(page, 'day-meter');

/** The title on the top card, or null when the deck has run out. */
export const topTitle = (page: Page) =>
  pile(page).evaluate(element => {
    const label = element.getAttribute('aria-label');
    const titles = [...element.querySelectorAll('[data-testid=card-title]')];
    return (
      titles.findLast(title => label?.startsWith(`${title.textContent}. `))?.textContent ?? null
    );
  });

export const expectTop = (page: Page, title: string | null) =>
  expect.poll(() => topTitle(page)).toBe(title);

/** From the Cities tab to a deck with its first card dealt. */
export async function openDeck(page: Page, city: string) {
  await openCity(page, city);
  await expect(pile(page).getByTestId('card-title').first()).toBeAttached();
}

export type Pointer = 'mouse' | 'touch';

export interface Finger {
  down(): Promise<unknown>;
  /** To an offset from where it went down. */
  move(dx: number, dy?: number): Promise<unknown>;
  up(): Promise<unknown>;
}

/** A real pointer over the middle of the pile: the browser's mouse, or touches sent through DevTools. */
export async function fingerOnPile(page: Page, pointer: Pointer = 'mouse'): Promise<Finger> {
  const box = (await pile(page).boundingBox())!;
  const x = box.x + box.width / 2;
  const y = box.y + Math.min(box.height / 2, 150);
  if (pointer === 'mouse') {
    return {
      down: () => page.mouse.move(x, y).then(() => page.mouse.down()),
      move: (dx, dy = 0) => page.mouse.move(x + dx, y + dy),
      up: () => page.mouse.up(),
    };
  }
  const devTools = await page.context().newCDPSession(page);
  // Desktop Chromium can take a touch that swipes right outside the pile as its own Back.
  await devTools.send('Page.resetNavigationHistory');
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: { x: number; y: number }[],
  ) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: () => touch('touchStart', [{ x, y }]),
    move: (dx, dy = 0) => touch('touchMove', [{ x: x + dx, y: y + dy }]),
    up: () => touch('touchEnd', []),
  };
}

/** Goes down and drags, without letting go. */
export async function dragBy(finger: Finger, dx: number, dy = 0, steps = 10) {
  await finger.down();
  for (let step = 1; step <= steps; step++) {
    await finger.move((dx * step) / steps, (dy * step) / steps);
  }
}

/** Far enough to decide on distance alone, however slow the machine. */
export const SWIPE_DISTANCE = 155;

/** One swipe, with no wait for what follows. */
export async function swipe(page: Page, side: 'left' | 'right', pointer: Pointer = 'mouse') {
  const finger = await fingerOnPile(page, pointer);
  await dragBy(finger, side === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE);
  await finger.up();
}

/** Swipes `count` cards, each once the last has gone, and gives their titles. */
export async function swipeCards(
  page: Page,
  side: 'left' | 'right',
  count: number,
  pointer?: Pointer,
) {
  const titles: string[] = [];
  while (titles.length < count) {
    const title = (await topTitle(page))!;
    await swipe(page, side, pointer);
    await expect.poll(() => topTitle(page)).not.toBe(title);
    titles.push(title);
  }
  return titles;
}

export const likeCards = (page: Page, count: number) => swipeCards(page, 'right', count);

/** Goes through the deck, liking the places named and dismissing those in between. */
export async function likePlaces(page: Page, titles: string[]) {
  const left = new Set(titles);
  while (left.size > 0) {
    const title = await topTitle(page);
    expect(title, `The deck ran out before ${[...left].join(', ')}`).not.toBeNull();
    await press(page, left.delete(title!) ? 'Like' : 'Dismiss');
    await expect.poll(() => topTitle(page)).not.toBe(title);
  }
}

export async function openShortlist(page: Page) {
  await press(page, /^Shortlist, /);
  await expect(button(page, 'Start Trip')).toBeVisible();
}

/** From a deck with two or more likes to their Day Plan. */
export async function startTrip(page: Page) {
  await openShortlist(page);
  await press(page, 'Start Trip');
  await expect(button(page, 'Start Trip')).toBeHidden();
}

/** From the Cities tab to the Day Plan of a city's first cards, or of the places named. */
export async function planDay(page: Page, city: string, likes: number | string[]) {
  await openDeck(page, city);
  await (typeof likes === 'number' ? likeCards(page, likes) : likePlaces(page, likes));
  await startTrip(page);
}

/** Restarts the app with `places` as Rome's deck, plus any other records, and opens it. */
export async function openRomeWith(page: Page, places: Place[], records = {}) {
  await servePlaces(page, async () => ({ places }));
  await restartWith(page, { ...storedDeck(places), ...records });
  await openCity(page, 'Rome');
  await expect(meter(page)).toBeVisible();
}

export const card = (page: Page, title: string) =>
  pile(page)
    .getByTestId('deck-card')
    .filter({ has: page.getByText(title, { exact: true }) });

/** How far a card is from its resting place, in whole points to the right. */
export const offsetOf = (page: Page, title: string) =>
  card(page, title)
    .evaluate(element => Math.round(new DOMMatrix(getComputedStyle(element).transform).e))
    .then(offset => offset || 0);

export const expectAtRest = (page: Page, title: string) =>
  expect.poll(() => offsetOf(page, title)).toBe(0);

/** The decisions that have reached the device's storage, oldest first. */
export const decisionsOnDevice = (page: Page, cityId = 'rome') =>
  page.evaluate(async prefix => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>(resolve => request.addEventListener('success', () => resolve(request.result)));
    const database = await done(indexedDB.open('walkday'));
    const [name] = database.objectStoreNames;
    const store = database.transaction(name).objectStore(name);
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const pages = await done(store.getAll(range));
    database.close();
    return pages
      .flatMap(text => JSON.parse(text).data)
      .sort((one, other) => one.decidedAt.localeCompare(other.decidedAt))
      .map(({ decision, place }) => `${decision} ${place.title}`);
  }, `decisions/${cityId}/`);
