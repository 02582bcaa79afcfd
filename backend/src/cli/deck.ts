import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Place } from '@walkday/core';
import { deckFromPage } from '../places/deck/deck-from-page';
import { slugify } from '../places/deck/names';
import { typedPath } from './typed-path';

function readText(file: string): string {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
    if (text.includes('\0')) {
      throw new Error('it is not UTF-8 text');
    }
    return text;
  } catch (cause) {
    throw new Error(`Cannot read ${file}: ${(cause as Error).message}`, { cause });
  }
}

/** `en-Kyoto_Higashiyama.wikitext` gives `kyoto-higashiyama`. */
function cityIdOf(file: string): string {
  const [name = ''] = path.basename(file).replace(/^en-/, '').split('.');
  return slugify(name) || 'city';
}

function placesIn(files: string[]): Place[] {
  if (files.length === 0) {
    throw new Error('Usage: npm run -s deck -- FILE... (Wikivoyage page sources)');
  }
  const sourcesByCity = new Map<string, string>();
  for (const file of files) {
    const cityId = cityIdOf(file);
    const source = readText(typedPath(file, 'deck'));
    sourcesByCity.set(cityId, `${sourcesByCity.get(cityId) ?? ''}\n${source}`);
  }
  return [...sourcesByCity].flatMap(([cityId, source]) => deckFromPage(source, cityId));
}

try {
  console.log(JSON.stringify(placesIn(process.argv.slice(2)), null, 2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
