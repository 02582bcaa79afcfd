import { Injectable } from '@nestjs/common';
import { latLonSchema, type LatLon } from '@walkday/core';
import { z } from 'zod';
import { plainText } from './plain-text';
import { queryPages, queryTitles } from './query';
import { WikiClient } from './wiki-client';
import { WikiError } from './wiki-error';

export interface Article {
  title: string;
  position: LatLon | null;
  wikidataId: string;
  /** The file name of its freely licensed lead picture. */
  image: string;
  /** A few words, such as "Museum in Rhodes, Greece". */
  description: string;
  /** Of its source, in bytes. */
  length: number;
}

export interface Introduction {
  /** Plain paragraphs, with an empty line between them. */
  text: string;
  url: string;
}

const EXTRACTS_PER_REPLY = 20;

// As a page property the lead picture comes for 500 pages a reply, and through `pageimages` for 50.
const FACTS = {
  prop: 'coordinates|pageprops|info',
  colimit: 'max',
  ppprop: 'wikibase_item|disambiguation|page_image_free|wikibase-shortdesc',
};

const pageSchema = z.object({
  title: z.string(),
  pageid: z.number().optional(),
  length: z.number().default(0),
  extract: z.string().default(''),
  coordinates: z.array(z.looseObject({ globe: z.string().default('earth') })).default([]),
  pageprops: z.record(z.string(), z.coerce.string()).default({}),
});
type Page = z.infer<typeof pageSchema>;

const isArticle = ({ pageid, pageprops }: Page) =>
  pageid !== undefined && !('disambiguation' in pageprops);

const toArticle = ({ title, length, coordinates, pageprops }: Page): Article => ({
  title,
  position: latLonSchema.safeParse(coordinates.find(({ globe }) => globe === 'earth')).data ?? null,
  wikidataId: pageprops.wikibase_item ?? '',
  image: pageprops.page_image_free ?? '',
  description: plainText(pageprops['wikibase-shortdesc'] ?? ''),
  length,
});

// Extracts lose their pronunciation guides but keep the labels: "(UK: , US: ; Latin: Pantheum)".
const withoutEmptyLabels = (text: string): string =>
  text.replace(/\((?:\s*(?:[\w ]{1,20}:)?\s*[,;])+\s*/g, '(');

const paragraphsOf = (extract: string): string =>
  extract
    .split(/\n+/)
    .map(paragraph => plainText(withoutEmptyLabels(paragraph)))
    .filter(Boolean)
    .join('\n\n');

/** The online encyclopedia. Answers are keyed by the title asked for. */
@Injectable()
export class Wikipedia {
  constructor(private readonly client: WikiClient) {}

  async articles(titles: readonly string[]): Promise<Map<string, Article>> {
    const pages = await queryTitles(this.client, 'wikipedia', titles, FACTS, pageSchema);
    return new Map(
      [...pages].filter(([, page]) => isArticle(page)).map(([key, page]) => [key, toArticle(page)]),
    );
  }

  async articlesNear({ lat, lon }: LatLon, meters: number): Promise<Article[]> {
    const params = {
      ...FACTS,
      generator: 'geosearch',
      ggscoord: `${lat}|${lon}`,
      ggsradius: meters,
      ggslimit: 500,
    };
    try {
      const { pages } = await queryPages(this.client, 'wikipedia', params, pageSchema);
      return [...pages.values()].filter(isArticle).map(toArticle);
    } catch (error) {
      // A mirror without the GeoData extension knows of nothing nearby.
      if (error instanceof WikiError && error.code === 'badgenerator') {
        return [];
      }
      throw error;
    }
  }

  async introductions(titles: readonly string[]): Promise<Map<string, Introduction>> {
    const params = {
      prop: 'extracts|pageprops',
      ppprop: 'disambiguation',
      exintro: 1,
      explaintext: 1,
      exlimit: 'max',
    };
    const { client } = this;
    const pages = await queryTitles(
      client,
      'wikipedia',
      titles,
      params,
      pageSchema,
      EXTRACTS_PER_REPLY,
    );
    return new Map(
      [...pages].flatMap(([asked, page]) => {
        const text = isArticle(page) ? paragraphsOf(page.extract) : '';
        return text ? [[asked, { text, url: client.pageUrl('wikipedia', page.title) }]] : [];
      }),
    );
  }
}
