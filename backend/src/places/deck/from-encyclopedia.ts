import { distanceMeters, type LatLon, type Place, type PlaceKind } from '@walkday/core';
import { firstSentence, shorten } from '../../wiki/plain-text';
import type { Item } from '../../wiki/wikidata';
import type { Article, Introduction } from '../../wiki/wikipedia';
import type { Draft } from './assemble-deck';
import {
  ENCYCLOPEDIA_ATTRIBUTION,
  makeCandidate,
  MAX_SUMMARY_LENGTH,
  type Candidate,
} from './candidate';
import {
  isEveryday,
  isHospitality,
  isPassing,
  isPastime,
  kindFromClasses,
  kindFromWords,
  soundsHistoric,
} from './kinds';
import { withoutQualifier } from './names';

const BYTES_PER_SITELINK = 2500;
const DESTROYED_BUILDING = 'Q19860854';
// The guide rightly lists ruins that fell long ago, and may not have heard of a recent loss.
const RECENT_LOSS_YEAR = 1990;
// The middle of a long street or a large park may be far from the part worth seeing, so only what
// is sure to be one building moves far.
const refinesWithinMeters = (kind: PlaceKind) =>
  kind === 'museum' || kind === 'sacred' ? 1000 : 250;
const OTHER_SUBJECT_METERS = 25_000;

/** "Museum" in "Museum in Rhodes, Greece". */
const subjectOf = ({ description }: Article): string =>
  description.split(/ (?:in|of|on|at|near) /, 1)[0] ?? '';

export function withArticle(candidate: Candidate, article: Article | undefined): Candidate {
  if (!article) {
    return candidate;
  }
  return {
    ...candidate,
    wikipediaTitle: article.title,
    wikidataId: candidate.wikidataId || article.wikidataId,
    position: candidate.position ?? (candidate.hasNoSpot ? null : article.position),
    kind: kindFromWords(candidate.title) ?? kindFromWords(subjectOf(article)) ?? candidate.kind,
    images: article.image ? [...candidate.images, article.image] : candidate.images,
    isHistoric: candidate.isHistoric || soundsHistoric(article.description),
    // Stands in until Wikidata gives the real count.
    fame: Math.min(60, article.length / BYTES_PER_SITELINK),
  };
}

export function withItem(candidate: Candidate, item: Item | undefined): Candidate {
  if (!item) {
    return candidate;
  }
  const { endYear, classIds } = item;
  const hasEnded =
    candidate.origin === 'nearby'
      ? endYear !== null || classIds.includes(DESTROYED_BUILDING)
      : endYear !== null && endYear >= RECENT_LOSS_YEAR && candidate.hoursText === '';
  return {
    ...candidate,
    title: candidate.title || item.label,
    localName: candidate.localName || item.localName,
    position: candidate.position ?? (candidate.hasNoSpot ? null : item.position),
    kind:
      kindFromWords(candidate.title || item.label) ?? kindFromClasses(classIds) ?? candidate.kind,
    wikipediaTitle: candidate.wikipediaTitle || item.wikipediaTitle,
    images: item.image ? [...candidate.images, item.image] : candidate.images,
    isGone: candidate.isGone || hasEnded,
    fame: item.sitelinks,
  };
}

/** A nearby article as a candidate, when its title or description says that it is a sight. */
export function candidateFromArticle(article: Article): Candidate[] {
  const title = withoutQualifier(article.title);
  const subject = subjectOf(article);
  const kind = kindFromWords(title) ?? kindFromWords(subject);
  const isNoSight = [isEveryday, isPastime, isHospitality, isPassing].some(
    test => test(subject) || (test(title) && kind !== 'museum'),
  );
  const isWholeTown = /\b(?:city|town|village|island|suburb)$/i.test(subject);
  const isGone = /\b(?:demolished|destroyed|defunct|proposed)\b/i.test(subject);
  if (!kind || isNoSight || isGone || (isWholeTown && !/\bold /i.test(`${title} ${subject}`))) {
    return [];
  }
  const source = { attribution: ENCYCLOPEDIA_ATTRIBUTION, url: null };
  const isHistoric = soundsHistoric(title);
  return [
    withArticle(makeCandidate({ origin: 'nearby', title, kind, source, isHistoric }), article),
  ];
}

/** "X was a medieval church" tells of something that is gone, unless it left something to see. */
function tellsOfSomethingGone(introduction: string): boolean {
  const verb = /\b(is|are|was|were)\b/.exec(firstSentence(introduction))?.[1];
  const survives = /\b(?:ruins|is now|now (?:houses|an?|serves)|still stands?|today it)\b/i;
  return (verb === 'was' || verb === 'were') && !survives.test(introduction);
}

export function withIntroduction(candidate: Candidate, intro: Introduction | undefined): Candidate {
  if (!intro || candidate.summary) {
    return candidate;
  }
  const [paragraph = ''] = intro.text.split('\n', 1);
  // Brackets in an opening sentence hold translations and dates, too much for a card.
  const summary = shorten(paragraph.replace(/ \((?:[^()]|\([^()]*\))*\)/g, ''), MAX_SUMMARY_LENGTH);
  return {
    ...candidate,
    summary,
    source: { attribution: ENCYCLOPEDIA_ATTRIBUTION, url: intro.url },
    isHistoric: candidate.isHistoric || soundsHistoric(summary),
    isGone: candidate.isGone || (candidate.origin === 'nearby' && tellsOfSomethingGone(summary)),
  };
}

// Two decimals are a kilometre's guess, and so are whole minutes of arc, as in 41°54′N 12°29′E.
const ROUGH_STEPS_PER_DEGREE = [100, 60];
const isWhole = (value: number) => Math.abs(value - Math.round(value)) < 0.005;
const isExact = ({ lat, lon }: LatLon) =>
  !ROUGH_STEPS_PER_DEGREE.some(steps => isWhole(lat * steps) && isWhole(lon * steps));

/** A starter place with what its own article adds: the picture, the exact spot and its item. */
export function starterWithArticle(place: Place, article: Article | undefined): Draft {
  const offset = article?.position ? distanceMeters(article.position, place) : 0;
  if (!article || offset > OTHER_SUBJECT_METERS) {
    return { place, images: [] };
  }
  const { position } = article;
  const refines = position && isExact(position) && offset <= refinesWithinMeters(place.kind);
  return {
    place: { ...place, ...(refines && position), wikipediaTitle: article.title },
    images: article.image ? [article.image] : [],
    wikidataId: article.wikidataId,
  };
}
