import { Injectable } from '@nestjs/common';
import { latLonSchema, type LatLon } from '@walkday/core';
import { z } from 'zod';
import { signLanguages } from './country-language';
import { plainText } from './plain-text';
import { inBatches, parseReply } from './query';
import { WikiClient } from './wiki-client';

export interface Item {
  label: string;
  localName: string;
  position: LatLon | null;
  image: string;
  classIds: string[];
  wikipediaTitle: string;
  /** How many wikis have a page about it. */
  sitelinks: number;
  /** The year in which it was demolished or closed. */
  endYear: number | null;
}

const statementSchema = z.object({
  rank: z.string(),
  mainsnak: z.object({ datavalue: z.object({ value: z.unknown() }).optional() }),
});

// PHP writes an empty map as [].
const mapOf = <T extends z.ZodType>(value: T) =>
  z.preprocess(map => (Array.isArray(map) ? {} : map), z.record(z.string(), value)).prefault({});

const entitySchema = z.object({
  missing: z.unknown().optional(),
  labels: mapOf(z.object({ value: z.string() })),
  claims: mapOf(z.array(statementSchema)),
  sitelinks: mapOf(z.object({ title: z.string() })),
});
type Entity = z.infer<typeof entitySchema>;

const entitiesSchema = z.object({ entities: mapOf(entitySchema) });
const searchSchema = z.object({
  query: z.object({ search: z.array(z.object({ title: z.string() })) }),
});

const PROPERTY = {
  image: 'P18',
  instanceOf: 'P31',
  demolished: 'P576',
  coordinates: 'P625',
  geoNamesId: 'P1566',
  nativeLabel: 'P1705',
  closed: 'P3999',
};

const earthPointSchema = z
  .object({ latitude: z.number(), longitude: z.number(), globe: z.string().endsWith('/Q2') })
  .transform(({ latitude, longitude }) => ({ lat: latitude, lon: longitude }))
  .pipe(latLonSchema);

function valuesOf<T>({ claims }: Entity, property: string, schema: z.ZodType<T>): T[] {
  const statements = claims[property] ?? [];
  const rank = statements.some(one => one.rank === 'preferred') ? 'preferred' : 'normal';
  return statements
    .filter(one => one.rank === rank)
    .flatMap(({ mainsnak }) => schema.safeParse(mainsnak.datavalue?.value).data ?? []);
}

function toItem(entity: Entity, languages: string[]): Item {
  const { labels, sitelinks } = entity;
  const native = valuesOf(
    entity,
    PROPERTY.nativeLabel,
    z.object({ text: z.string(), language: z.string() }),
  );
  const localName =
    (native.find(({ language }) => languages.includes(language)) ?? native[0])?.text ??
    languages.map(language => labels[language]?.value).find(Boolean);
  const [ended] = [PROPERTY.demolished, PROPERTY.closed].flatMap(property =>
    valuesOf(entity, property, z.object({ time: z.string() })),
  );
  return {
    label: plainText((labels.en ?? labels.mul)?.value ?? ''),
    localName: plainText(localName ?? ''),
    position: valuesOf(entity, PROPERTY.coordinates, earthPointSchema)[0] ?? null,
    image: valuesOf(entity, PROPERTY.image, z.string())[0] ?? '',
    classIds: valuesOf(entity, PROPERTY.instanceOf, z.object({ id: z.string() })).map(
      ({ id }) => id,
    ),
    wikipediaTitle: sitelinks.enwiki?.title ?? '',
    sitelinks: Object.keys(sitelinks).length,
    endYear: ended ? parseInt(ended.time, 10) : null,
  };
}

/** The facts behind both other wikis. `country` is an English name, and picks the local language. */
@Injectable()
export class Wikidata {
  constructor(private readonly client: WikiClient) {}

  async items(
    ids: readonly string[],
    country: string,
    signal?: AbortSignal,
  ): Promise<Map<string, Item>> {
    const languages = signLanguages(country);
    const replies = await Promise.all(
      inBatches(ids.filter(id => /^Q[1-9]\d*$/.test(id))).map(batch => {
        const params = {
          action: 'wbgetentities',
          ids: batch.join('|'),
          props: 'labels|claims|sitelinks',
          languages: [...new Set(['en', 'mul', ...languages])].join('|'),
        };
        return this.client.call('wikidata', params, signal);
      }),
    );
    return new Map(
      replies
        .flatMap(reply => Object.entries(parseReply('wikidata', entitiesSchema, reply).entities))
        // A deleted item says `missing: ""`.
        .filter(([, entity]) => entity.missing === undefined)
        .map(([id, entity]) => [id, toItem(entity, languages)]),
    );
  }

  /** A city's own name for itself, or null when Wikidata has none. Rejects when it can't be asked. */
  async localNameOfCity(
    { geoNamesId, country }: { geoNamesId: number | string; country: string },
    signal?: AbortSignal,
  ): Promise<string | null> {
    const params = {
      action: 'query',
      list: 'search',
      srsearch: `haswbstatement:${PROPERTY.geoNamesId}=${Number(geoNamesId)}`,
      srlimit: 1,
    };
    const reply = await this.client.call('wikidata', params, signal);
    const ids = parseReply('wikidata', searchSchema, reply).query.search.map(({ title }) => title);
    const [item] = (await this.items(ids, country, signal)).values();
    return item?.localName || null;
  }
}
