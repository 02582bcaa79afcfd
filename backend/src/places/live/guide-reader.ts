import { Injectable } from '@nestjs/common';
import { distanceMeters, type City } from '@walkday/core';
import { Wikivoyage, type GuideArticle } from '../../wiki/wikivoyage';
import type { Candidate } from '../deck/candidate';
import { candidateFromDistrict, candidatesFromListings, guideSource } from '../deck/from-guide';
import { fold } from '../deck/names';
import { isWithinCity } from '../deck/ranking';

const SAME_CITY_METERS = 25_000;
const OWN_PAGE_METERS = 5000;
const MAX_NEARBY_PAGES = 3;
const MAX_LINKED_PAGES = 50;
// New York lists its boroughs, and Manhattan its districts.
const MAX_DISTRICT_DEPTH = 2;

function isAbout(city: City, { page }: GuideArticle): boolean {
  return page.position
    ? distanceMeters(page.position, city) <= SAME_CITY_METERS
    : page.districtTitles.length > 0 ||
        page.listings.some(({ position }) => position && isWithinCity(position, city));
}

/** Of "Rhodes" and "Rhodes (city)", the page that says it is about a city. */
function pickPage(city: City, articles: GuideArticle[]): GuideArticle | undefined {
  const near = articles.filter(article => isAbout(city, article));
  return near.find(({ page }) => page.scope === 'city') ?? near[0];
}

@Injectable()
export class GuideReader {
  constructor(private readonly wikivoyage: Wikivoyage) {}

  /** Everything worth a visit on the city's page and its district pages. */
  async candidates(city: City): Promise<Candidate[]> {
    const main = await this.mainPage(city);
    const districts = await this.districts(city, main);
    return [...districts, ...(main ? [main] : [])].flatMap(article => {
      const source = guideSource(article.url);
      return [
        ...candidatesFromListings(article.page, source),
        ...candidateFromDistrict(article, article.page, source),
      ];
    });
  }

  private async mainPage(city: City): Promise<GuideArticle | undefined> {
    const { name, country } = city;
    const guesses = [name, `${name} (city)`, `${name} City`, `${name} (${country})`];
    const guessed = pickPage(city, await this.wikivoyage.articles(guesses));
    if (guessed) {
      return guessed;
    }
    // The guide qualifies or spells it some other way, as in "Cambridge (Massachusetts)".
    const nearby = await this.wikivoyage.titlesNear(city, OWN_PAGE_METERS);
    const pages = [...new Set(nearby.map(title => title.split('/')[0] ?? title))];
    const namesakes = pages.filter(title => fold(title).includes(fold(name)));
    const others = namesakes.length > 0 ? namesakes : pages;
    return pickPage(city, await this.wikivoyage.articles(others.slice(0, MAX_NEARBY_PAGES)));
  }

  private async districts(city: City, main: GuideArticle | undefined): Promise<GuideArticle[]> {
    const found = await this.wikivoyage.subpages(main?.title ?? city.name);
    let parents = main ? [main, ...found] : found;
    for (let depth = 0; depth < MAX_DISTRICT_DEPTH; depth++) {
      const known = new Set([main, ...found].map(article => article?.title));
      const titles = parents
        .filter(parent => isAbout(city, parent))
        .flatMap(({ page }) => page.districtTitles)
        .filter(title => !known.has(title));
      const linked = await this.wikivoyage.articles(titles.slice(0, MAX_LINKED_PAGES));
      parents = linked.filter(({ title }) => !known.has(title));
      found.push(...parents);
    }
    return found;
  }
}
