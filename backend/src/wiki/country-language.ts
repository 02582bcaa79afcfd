const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

const REGION_BY_NAME = new Map<string | undefined, string>([
  ...LETTERS.flatMap(first => LETTERS.map(second => first + second))
    // Retired codes, such as DD, still have names.
    .filter(code => new Intl.Locale('und', { region: code }).region === code)
    .map(code => [regionNames.of(code), code] as const),
  ['Turkey', 'TR'],
  ['Czech Republic', 'CZ'],
  ['Hong Kong', 'HK'],
]);

/** The Wikidata label languages for signs in a country, best first. */
export function signLanguages(country: string): string[] {
  const region = REGION_BY_NAME.get(country);
  if (!region) {
    return [];
  }
  const { language, script = '' } = new Intl.Locale('und', { region }).maximize();
  const label = { no: 'nb', fil: 'tl' }[language] ?? language;
  return language === 'zh' ? [`zh-${script.toLowerCase()}`, 'zh'] : [label];
}
