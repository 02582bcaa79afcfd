import { TraceMap } from '@jridgewell/trace-mapping';
import { bundleFaults } from '../../scripts/bundle-check/bundleFaults';
import { findMissingApis } from '../../scripts/bundle-check/findMissingApis';
import { en } from '../../src/i18n/en';
import { inMobile } from './projectFiles';

const apisIn = (code: string) =>
  findMissingApis(`function run(a, b) { ${code} }`).map(use => use.api);

it.each([
  ['a.toSorted()', 'toSorted'],
  ['a?.b.toSorted()', 'toSorted'],
  ["a['toSorted']()", 'toSorted'],
  ['a.signal.throwIfAborted()', 'throwIfAborted'],
  ['structuredClone(a)', 'structuredClone'],
  ['globalThis.structuredClone(a)', 'structuredClone'],
  ['new TextDecoder()', 'TextDecoder'],
  ['crypto.randomUUID()', 'crypto'],
  ['Object.groupBy(a, b)', 'Object.groupBy'],
  ['var group = Object.groupBy', 'Object.groupBy'],
  ['new Intl.Segmenter()', 'Intl.Segmenter'],
  ['new globalThis.Intl.PluralRules()', 'Intl.PluralRules'],
  ['AbortSignal.timeout(5)', 'AbortSignal.timeout'],
  ['a.values().map(b)', 'Iterator.map'],
  ["new RegExp(a, 'gv')", 'RegExp flag v'],
  ["if (typeof Intl === 'object') new Intl.ListFormat()", 'Intl.ListFormat'],
  ['if (a) structuredClone(a)', 'structuredClone'],
  ['if (document.hidden) b()', 'document'],
  ['try { structuredClone(a) } catch {}', 'structuredClone'],
])('finds the missing API in %s', (code, api) => expect(apisIn(code)).toEqual([api]));

it.each([
  "typeof structuredClone === 'function' ? structuredClone(a) : a",
  "if (typeof TextDecoder === 'undefined') return; new TextDecoder()",
  "if ('Segmenter' in Intl) new Intl.Segmenter()",
  'a.toSorted && a.toSorted()',
  'a.throwIfAborted?.()',
  'var group = Object.groupBy || b',
  'var structuredClone = b; structuredClone(a)',
  'Object.keys(a).map(b); a.toReversed().findLast(b); new TextEncoder()',
])('accepts %s', code => expect(apisIn(code)).toEqual([]));

describe('a bundle', () => {
  const faultsOf = (code: string, file: string) =>
    bundleFaults(
      code,
      new TraceMap({ version: 3, names: [], sources: [inMobile(file)], mappings: 'AAAA' }),
    );

  it("can't hold the preview's files", () => {
    expect(faultsOf('', 'preview/standins/device/files.ts')).toEqual([
      "mobile/preview/standins/device/files.ts doesn't belong in a phone's bundle",
    ]);
  });

  it('is excused a use only in the library where it was found harmless', () => {
    const code = 'new Intl.PluralRules()';
    expect(faultsOf(code, '../node_modules/i18next/index.js')).toEqual([]);
    expect(faultsOf(code, 'src/App.tsx')).toEqual([
      'mobile/src/App.tsx:1 uses Intl.PluralRules, which Hermes lacks',
    ]);
  });
});

it('has no text that needs the plural rules or formats that Hermes lacks', () => {
  expect(JSON.stringify(en)).not.toMatch(/_ordinal|\{\{[^}]*,\s*(list|relativetime)/i);
});
