import { existsSync } from 'node:fs';
import { appendFile, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  distanceMeters,
  foldName,
  formatDataFile,
  loadStarterDeck,
  starterFromPlace,
  type City,
  type Place,
} from '@walkday/core';
import { messageOf } from '../wiki/wiki-error';
import type { DeckBuilder } from './live/deck-builder';

export interface HarvestJob {
  cities: readonly City[];
  builder: DeckBuilder;
  decksFolder: string;
  /** Lists the cities that are done, one a line, until all of them are. */
  progressFile: string;
  report(line: string): void;
}

const MAX_FAILURES_IN_A_ROW = 3;
const WALKING_REACH_METERS = 5000;

/** A bundled deck is held to more than a live one: what it gains is in reach and repeats nothing. */
async function fitToBundle(city: City, places: Place[]): Promise<Place[]> {
  const bundled = new Set((await loadStarterDeck(city.id)).map(({ id }) => id));
  const seen = new Set<string>();
  const kept: Place[] = [];
  for (const place of places) {
    const marks = [foldName(place.title), `${place.lat},${place.lon}`];
    const isInReach = distanceMeters(city, place) <= WALKING_REACH_METERS;
    if (bundled.has(place.id) || (isInReach && !marks.some(mark => seen.has(mark)))) {
      marks.forEach(mark => seen.add(mark));
      kept.push({ ...place, rank: kept.length + 1 });
    }
  }
  return kept;
}

async function harvestCity(city: City, { builder, decksFolder }: HarvestJob): Promise<string> {
  const { value, faults } = await builder.build(city);
  if (faults.length > 0) {
    throw new Error(faults.join('; '));
  }
  const places = await fitToBundle(city, value);
  // Renamed into place, so that a stop never leaves half a file.
  const file = path.join(decksFolder, `${city.id}.json`);
  await writeFile(`${file}.tmp`, formatDataFile(places.map(starterFromPlace)));
  await rename(`${file}.tmp`, file);
  return `${places.length} places, ${places.filter(({ photoUrl }) => photoUrl).length} with photos`;
}

/** Rewrites each bundled deck whose sources all answered. Returns the ids still to do. */
export async function harvest(job: HarvestJob): Promise<string[]> {
  const { cities, progressFile, report } = job;
  await mkdir(path.dirname(progressFile), { recursive: true });
  const done = new Set(
    existsSync(progressFile) ? (await readFile(progressFile, 'utf8')).split('\n') : [],
  );
  let failuresInARow = 0;
  for (const [at, city] of cities.entries()) {
    const label = `[${at + 1}/${cities.length}] ${city.name}`;
    if (done.has(city.id)) {
      report(`${label}: done earlier`);
      continue;
    }
    try {
      const outcome = await harvestCity(city, job);
      await appendFile(progressFile, `${city.id}\n`);
      done.add(city.id);
      failuresInARow = 0;
      report(`${label}: ${outcome}`);
    } catch (error) {
      report(`${label}: left as it was (${messageOf(error)})`);
      if (++failuresInARow === MAX_FAILURES_IN_A_ROW) {
        break;
      }
    }
  }
  const remaining = cities.map(({ id }) => id).filter(id => !done.has(id));
  if (remaining.length === 0) {
    await rm(progressFile, { force: true });
  }
  return remaining;
}
