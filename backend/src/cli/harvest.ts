import 'reflect-metadata';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { BUILT_IN_CITIES, findBuiltInCity, type City } from '@walkday/core';
import { HttpClient } from '../http/http-client';
import { harvest } from '../places/harvest';
import { createDeckBuilder } from '../places/live/create-deck-builder';
import { loadSettings } from '../settings/settings';
import { WikiClient } from '../wiki/wiki-client';
import { messageOf } from '../wiki/wiki-error';

const BUNDLED_DECKS = fileURLToPath(new URL('../../../core/data/decks', import.meta.url));

function cityNamed(id: string): City {
  const city = findBuiltInCity(id.toLowerCase());
  if (!city) {
    throw new Error(`"${id}" is not the id of a built-in city, such as rome or new-york`);
  }
  return city;
}

try {
  const { positionals } = parseArgs({ allowPositionals: true });
  const settings = loadSettings();
  const remaining = await harvest({
    cities: positionals.length > 0 ? positionals.map(cityNamed) : BUILT_IN_CITIES,
    builder: createDeckBuilder(new WikiClient(new HttpClient(settings), settings)),
    decksFolder: BUNDLED_DECKS,
    progressFile: path.join(
      settings.dataDir,
      positionals.length > 0 ? 'harvest-some.txt' : 'harvest-all.txt',
    ),
    report: console.log,
  });
  if (remaining.length > 0) {
    throw new Error(`Cities still to harvest: ${remaining.length}. Run it again to resume.`);
  }
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
