import { Injectable, Logger, NotFoundException } from '@nestjs/common';
import type { Story } from '@walkday/core';
import { z } from 'zod';
import { ContentCache } from '../database/content-cache';
import { shorten } from '../wiki/plain-text';
import { WikiClient } from '../wiki/wiki-client';
import { messageOf } from '../wiki/wiki-error';
import { Wikipedia, type Introduction } from '../wiki/wikipedia';
import { ENCYCLOPEDIA_ATTRIBUTION } from './deck/candidate';
import { DecksService } from './decks.service';
import { FRESH_MS } from './serving/live-cache';
import { within } from './serving/within';

const WAIT_MS = 4000;
const MAX_STORY_LENGTH = 2000;
const MAX_FETCHES = 100;

/** Null records that there is no such article. */
const storedSchema = z.object({ text: z.string(), url: z.string() }).nullable();

@Injectable()
export class StoriesService {
  private readonly logger = new Logger(StoriesService.name);
  private readonly fetches = new Map<string, Promise<Introduction | null>>();

  constructor(
    private readonly decks: DecksService,
    private readonly database: ContentCache,
    private readonly wikis: WikiClient,
    private readonly wikipedia: Wikipedia,
  ) {}

  /** The encyclopedia's introduction, or else the place's own summary under its own credit. */
  async storyOf(placeId: string): Promise<Story> {
    const place = await this.decks.findPlace(placeId);
    if (!place) {
      throw new NotFoundException('No place has this id');
    }
    const intro = place.wikipediaTitle ? await this.introductionOf(place.wikipediaTitle) : null;
    return intro
      ? {
          placeId,
          summary: shorten(intro.text, MAX_STORY_LENGTH),
          attribution: ENCYCLOPEDIA_ATTRIBUTION,
          sourceUrl: intro.url,
        }
      : {
          placeId,
          summary: place.summary,
          attribution: place.sourceAttribution,
          sourceUrl: place.sourceUrl,
        };
  }

  private async introductionOf(title: string): Promise<Introduction | null | undefined> {
    const row = await this.database.get(`story:${title}`);
    const stored = row ? storedSchema.safeParse(row.value).data : undefined;
    const isFresh = row && stored !== undefined && Date.now() - row.fetchedAt.getTime() < FRESH_MS;
    if (isFresh || !this.wikis.seemsReachable('wikipedia') || this.fetches.size >= MAX_FETCHES) {
      return stored;
    }
    const fetching =
      this.fetches.get(title) ?? this.fetch(title).finally(() => this.fetches.delete(title));
    this.fetches.set(title, fetching);
    return stored ?? within(WAIT_MS, fetching);
  }

  private async fetch(title: string): Promise<Introduction | null> {
    try {
      const intro = (await this.wikipedia.introductions([title])).get(title) ?? null;
      await this.database.set(`story:${title}`, intro);
      return intro;
    } catch (error) {
      this.logger.warn(`The story of "${title}" was not fetched: ${messageOf(error)}`);
      return null;
    }
  }
}
