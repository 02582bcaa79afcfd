import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { wordyTrip } from '../../core/test/awkwardDays';
import { ROME_SIGHTS, walkedTrip } from '../../core/test/walkedTrip';
import {
  addPhotos,
  cameraPhoto,
  choose,
  exportCard,
  NO_PHOTOS,
  openRecap,
  TWELVE_PHOTOS,
  withPlacePhotos,
} from './support/recap';
import { expect, test } from './support/test';

const folder = process.env.CONTACT_SHEET;
const CELL = 540;
const GAP = 20;

test.skip(!folder, 'Draws contact sheets only when CONTACT_SHEET names a folder for them');
test.skip(!!NO_PHOTOS, NO_PHOTOS);
test.describe.configure({ timeout: 600_000 });

/** One row for each design and size, and one column for each number of photos. */
async function drawSheet(page, name: string, counts: number[]) {
  const cells = [];
  let added = 0;
  for (const [column, count] of counts.entries()) {
    const photos = TWELVE_PHOTOS.slice(added, count).map((photo, index) =>
      cameraPhoto(photo, { time: `2027:01:06 ${10 + Math.floor((added + index) * 0.6)}:05:00` }),
    );
    if (count > added) {
      await addPhotos(page, await Promise.all(photos));
    }
    added = count;
    let top = GAP;
    for (const size of ['Story', 'Square']) {
      await choose(page, size);
      for (const design of ['Cover', 'Journal', 'Route']) {
        await choose(page, design);
        const exported = sharp(await exportCard(page));
        await exported.clone().toFile(path.join(folder, `${name}-${size}-${design}-${count}.jpg`));
        const { data, info } = await exported.resize(CELL).toBuffer({ resolveWithObject: true });
        cells.push({ input: data, left: GAP + column * (CELL + GAP), top });
        top += info.height + GAP;
      }
    }
  }
  expect(cells).toHaveLength(6 * counts.length);
  const width = GAP + counts.length * (CELL + GAP);
  const height = cells.at(-1).top + CELL + GAP;
  await sharp({ create: { width, height, channels: 3, background: '#D9CDB8' } })
    .composite(cells)
    .toFile(path.join(folder, `${name}.jpg`));
}

test.beforeEach(() => mkdir(folder, { recursive: true }));

test('a day with no signal, and 0 to 12 photos', async ({ page }) => {
  await openRecap(page, walkedTrip());
  await drawSheet(page, 'photos', [0, 1, 3, 7, 12]);
});

test('a day whose places have photos', async ({ page }) => {
  const places = await withPlacePhotos(page, ROME_SIGHTS, TWELVE_PHOTOS.slice(2));
  const recap = { title: 'Seven hills, one day', note: 'Cold, bright, and worth every step.' };
  await openRecap(page, walkedTrip({ places, recap }));
  await drawSheet(page, 'places', [0]);
});

test('a day that runs north, with no routed line', async ({ page }) => {
  const places = [
    ['Archbasilica of Saint John Lateran', 'sacred', 41.8858, 12.5057],
    ['Basilica of Santa Maria Maggiore', 'sacred', 41.8975, 12.4984],
    ['Trevi Fountain', 'landmark', 41.9009, 12.4833],
    ['Spanish Steps', 'landmark', 41.9059, 12.4828],
    ['Borghese Gallery', 'museum', 41.9142, 12.4922],
  ].map(([title, kind, lat, lon], index) => ({ ...ROME_SIGHTS[index], title, kind, lat, lon }));
  await openRecap(page, walkedTrip({ places, routed: false }));
  await drawSheet(page, 'north', [3]);
});

test('the wordiest day', async ({ page }) => {
  await openRecap(page, wordyTrip());
  await drawSheet(page, 'wordy', [12]);
});

test("a free traveller's two stops", async ({ page }) => {
  await openRecap(page, walkedTrip({ reached: 2 }));
  await drawSheet(page, 'pair', [0]);
});

test('a day of one stop', async ({ page }) => {
  await openRecap(page, walkedTrip({ reached: 1 }));
  await drawSheet(page, 'single', [0]);
});
