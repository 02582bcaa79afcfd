import wtf from 'wtf_wikipedia';
import { plainText } from '../plain-text';

export type Fields = Partial<Record<string, string>>;

type ReadFields = (source: string, positionalNames?: string[]) => Fields;
type Render = (source: string, found: Fields[], read: ReadFields) => string;

export const LISTING_TEMPLATES = ['see', 'do', 'buy', 'listing', 'marker'];

const UNITS: Record<string, string> = {
  km: 'km',
  kilometer: 'km',
  m: 'm',
  meter: 'm',
  mi: 'mi',
  mile: 'mi',
  ft: 'ft',
  foot: 'ft',
  ha: 'ha',
  hectare: 'ha',
  acre: 'acres',
  km2: 'km²',
  m2: 'm²',
  kg: 'kg',
};

function currencyTemplates(): [string, Render][] {
  return Intl.supportedValuesOf('currency').map(currency => [
    currency.toLowerCase(),
    (source, _found, read) => {
      const symbol = new Intl.NumberFormat('en', { style: 'currency', currency })
        .formatToParts(0)
        .find(part => part.type === 'currency')?.value;
      const { amount = '' } = read(source, ['amount']);
      return symbol === currency ? `${currency} ${amount}` : `${symbol}${amount}`;
    },
  ]);
}

// The library knows Wikipedia's templates. Left alone it drops the guide's, and with them the
// figure in "costs {{EUR|5}}" and the name in "beside {{marker|name=…}}".
wtf.extend((_models: unknown, templates: Record<string, Render>) => {
  for (const [name, render] of currencyTemplates()) {
    templates[name] = render;
  }
  for (const [name, unit] of Object.entries(UNITS)) {
    templates[name] = (source, _found, read) => `${read(source, ['size']).size ?? ''} ${unit}`;
  }
  for (const name of LISTING_TEMPLATES) {
    templates[name] = (source, found, read) => {
      const fields = read(source);
      found.push(fields);
      return fields.name ?? '';
    };
  }
});

// A link's label is text to keep, and a picture or an icon is not.
const withoutMedia = (source: string): string =>
  source.replace(/\[\[(?:file|image):(?:[^[\]]|\[\[[^[\]]*\]\])*\]\]/gi, '');

const withLinksAsText = (source: string): string =>
  withoutMedia(source)
    .replace(/\[\[[^[\]|/]+\/([^[\]|]+)\]\]/g, '$1') // [[Tokyo/Ueno]] reads as Ueno.
    .replace(/\[\[(?:[^[\]|]*\|)?([^[\]]*)\]\]/g, '$1')
    .replace(/\[(?<!url ?= ?\[)(?:https?:)?\/\/[^\s[\]]*([^[\]]*)\]/g, (_link, label: string) =>
      label.trim(),
    )
    .replace(/<br\s*\/?>/gi, '; ')
    .replace(/\n\s*(?:[*:#]+|(?=\S))/g, ' ');

/** The fields of one listing template as plain text. Empty fields are left out. */
export function readListingFields(source: string): Fields {
  // Inner templates are listed first, so the listing itself is the last.
  const fields = wtf(withLinksAsText(source)).templates().at(-1)?.json() ?? {};
  return Object.fromEntries(
    Object.entries(fields).flatMap(([name, value]) => {
      if (typeof value !== 'string') {
        return [];
      }
      // In a link, "&copy=1" is no entity.
      const text = name === 'url' ? value.trim() : plainText(value);
      return text ? [[name, text]] : [];
    }),
  );
}

export const readProse = (source: string): string => plainText(wtf(source).text());
