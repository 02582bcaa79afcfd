import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import type { LatLon } from '@walkday/core';
import { z } from 'zod';
import { MAX_BATCH, parseReply, queryPages, queryTitles } from './query';
import { WikiClient } from './wiki-client';
import { parseGuidePage, type GuidePage } from './wikitext/guide-page';

export interface GuideArticle {
  title: string;
  url: string;
  wikidataId: string;
  page: GuidePage;
}

const SOURCE = {
  prop: 'revisions|pageprops',
  rvprop: 'content',
  rvslots: 'main',
  ppprop: 'wikibase_item',
};

const pageSchema = z.object({
  title: z.string(),
  pageprops: z.object({ wikibase_item: z.string().optional() }).optional(),
  revisions: z
    .array(z.object({ slots: z.object({ main: z.object({ content: z.string().optional() }) }) }))
    .optional(),
});

const nearbySchema = z.object({
  query: z.object({ geosearch: z.array(z.object({ title: z.string() })).optional() }).optional(),
});

/** The community travel guide. */
@Injectable()
export class Wikivoyage {
  constructor(private readonly client: WikiClient) {}

  /** The pages that exist, in the order asked for. */
  async articles(titles: readonly string[]): Promise<GuideArticle[]> {
    const pages = await queryTitles(this.client, 'wikivoyage', titles, SOURCE, pageSchema);
    return this.parse(new Set(pages.values()));
  }

  /** "Rome/Vatican" and the rest, for "Rome". */
  async subpages(title: string): Promise<GuideArticle[]> {
    const params = {
      ...SOURCE,
      generator: 'allpages',
      gapprefix: `${title}/`,
      gapfilterredir: 'nonredirects',
      gaplimit: MAX_BATCH,
    };
    const { pages } = await queryPages(this.client, 'wikivoyage', params, pageSchema);
    return this.parse(pages.values());
  }

  /** Nearest first. */
  async titlesNear({ lat, lon }: LatLon, meters: number): Promise<string[]> {
    const reply = await this.client.call('wikivoyage', {
      action: 'query',
      list: 'geosearch',
      gscoord: `${lat}|${lon}`,
      gsradius: meters,
      gslimit: MAX_BATCH,
    });
    const hits = parseReply('wikivoyage', nearbySchema, reply).query?.geosearch ?? [];
    return hits.map(({ title }) => title);
  }

  private async parse(pages: Iterable<z.infer<typeof pageSchema>>): Promise<GuideArticle[]> {
    const articles: GuideArticle[] = [];
    for (const { title, pageprops, revisions } of pages) {
      const source = revisions?.[0]?.slots.main.content;
      if (source !== undefined) {
        articles.push({
          title,
          url: this.client.pageUrl('wikivoyage', title),
          wikidataId: pageprops?.wikibase_item ?? '',
          page: parseGuidePage(source),
        });
        await yieldToRequests();
      }
    }
    return articles;
  }
}
