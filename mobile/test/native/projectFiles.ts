import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const inMobile = (...parts: string[]) => path.resolve(__dirname, '../..', ...parts);

export const readText = (file: string) => readFileSync(inMobile(file), 'utf8');

export const readPlist = (file: string) => plist.parse(readText(file));

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => ['uses-permission', 'color', 'item'].includes(name),
});

/** Throws on a file that is not well formed. */
export const readXml = (file: string) => parser.parse(readText(file), true);

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);
