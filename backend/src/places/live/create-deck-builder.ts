import { Commons } from '../../wiki/commons';
import type { WikiClient } from '../../wiki/wiki-client';
import { Wikidata } from '../../wiki/wikidata';
import { Wikipedia } from '../../wiki/wikipedia';
import { Wikivoyage } from '../../wiki/wikivoyage';
import { DeckBuilder } from './deck-builder';
import { GuideReader } from './guide-reader';
import { PhotoFinder } from './photo-finder';

/** A builder for a command, which has no server or database around it. */
export const createDeckBuilder = (client: WikiClient): DeckBuilder =>
  new DeckBuilder(
    new GuideReader(new Wikivoyage(client)),
    new Wikipedia(client),
    new Wikidata(client),
    new PhotoFinder(new Commons(client)),
  );
