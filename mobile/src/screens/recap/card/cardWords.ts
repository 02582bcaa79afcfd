import {
  MAX_RECAP_NOTE,
  MAX_RECAP_TITLE,
  shortened,
  type CardContent,
  type CardPicture,
  type Measure,
  type RecapDay,
  type Trip,
} from '@walkday/core';
import { t } from '../../../i18n';
import { formatDate, formatDistance, formatDuration, joinFacts } from '../../../i18n/format';

/** Some authors' credits run to a paragraph. The share text has them whole. */
const MOST_CREDIT_CHARACTERS = 48;

const unbroken = (text: string) => text.replace(/ /g, '\u00A0');

const marked = ({ estimated }: Measure, value: string) =>
  estimated ? t('recap.card.estimate', { value }) : value;

function figuresOf({ meters, visited, minutesOut, dayEnd }: RecapDay): CardContent['figures'] {
  const rounded = Math.round(meters.value / 10) * 10;
  const distance =
    rounded < 1000
      ? { value: marked(meters, String(rounded)), label: t('recap.card.metersWalked') }
      : {
          value: marked(meters, (meters.value / 1000).toFixed(1)),
          label: t('recap.card.kilometersWalked'),
        };
  return [
    ...(visited.length > 1 ? [distance] : []),
    { value: String(visited.length), label: t('recap.card.places', { count: visited.length }) },
    { value: marked(minutesOut, formatDuration(minutesOut.value)), label: t('recap.card.out') },
    {
      value: dayEnd.kind === 'sunset' ? dayEnd.clock : t('recap.card.noSunset'),
      label: t(`recap.card.${dayEnd.kind}`),
    },
  ];
}

const creditedIn = (shown: readonly CardPicture[]) =>
  shown
    .flatMap(picture => {
      const credit = picture.kind === 'place' && picture.place.photoCredit;
      if (!credit) {
        return [];
      }
      const author = credit.author || t('recap.card.unknownAuthor');
      return [{ ...credit, author, number: picture.stopNumber ?? 0, place: picture.place.title }];
    })
    .sort((a, b) => a.number - b.number);

const owesOpenStreetMap = ({ route, meters, visited }: RecapDay) =>
  route.legs.some(leg => !leg.estimated) || (visited.length > 1 && !meters.estimated);

/** A lone photo is credited by its place's name, and several by their stops' numbers. */
function photoCreditsOf(shown: readonly CardPicture[]): string {
  const credits = creditedIn(shown).map(({ number, place, author, licence }) => ({
    number,
    place: shortened(place, MOST_CREDIT_CHARACTERS),
    author: shortened(author, MOST_CREDIT_CHARACTERS),
    licence: unbroken(shortened(licence, MOST_CREDIT_CHARACTERS)),
  }));
  if (credits.length <= 1) {
    return credits.map(credit => `${t('recap.card.namedCredit', credit)}.`).join('');
  }
  const numbered = credits.map(credit => t('recap.card.numberedCredit', credit));
  return t('recap.card.photoCredits', { credits: joinFacts(...numbered) });
}

function smallPrint(day: RecapDay, shown: readonly CardPicture[]): string {
  return [
    photoCreditsOf(shown),
    owesOpenStreetMap(day) && unbroken(t('recap.card.routeCredit')),
    (day.meters.estimated || day.minutesOut.estimated) && unbroken(t('recap.card.estimates')),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The traveller's own title takes the city's place, and the city moves to the line under it. */
function titlesOf({ city, recap }: Trip) {
  const localName = city.localName === city.name ? '' : city.localName;
  const title = shortened(recap.title, MAX_RECAP_TITLE);
  if (title && title !== city.name) {
    return { title, subtitle: joinFacts(city.name, localName) };
  }
  return {
    title: city.name,
    subtitle: localName ? t('recap.card.onFoot', { name: localName }) : t('recap.card.onFootPlain'),
  };
}

export const cardContentOf = (trip: Trip, day: RecapDay, pictures: CardPicture[]): CardContent => ({
  ...titlesOf(trip),
  date: formatDate(day.date, 'long').toUpperCase(),
  imprint: t('recap.card.imprint').toUpperCase(),
  note: shortened(trip.recap.note, MAX_RECAP_NOTE),
  stopNames: day.visited.map(stop => stop.place.title),
  route: day.route,
  figures: figuresOf(day),
  pictures,
  creditsFor: shown => smallPrint(day, shown),
  north: t('recap.card.north'),
  formatDistance,
});

/** What goes out with the picture: the stops, and the links that the printed credits can't carry. */
export function shareWordsOf(trip: Trip, day: RecapDay, shown: readonly CardPicture[]) {
  const { title, subtitle } = titlesOf(trip);
  const paragraphs = [
    [joinFacts(title, subtitle), formatDate(day.date, 'long'), trip.recap.note.trim()],
    day.visited.map(({ number, place }) => `${number}. ${place.title}`),
    [
      ...creditedIn(shown).flatMap(({ place, author, licence, licenceUrl, sourceUrl }) => [
        t('recap.card.namedCredit', { place, author, licence }),
        sourceUrl,
        licenceUrl,
      ]),
      ...(owesOpenStreetMap(day)
        ? [t('recap.card.routeCredit'), t('recap.card.routeCreditUrl')]
        : []),
    ],
  ];
  return {
    title,
    fileName: `${trip.cityId}-${day.date}-${trip.recap.size}.jpg`,
    message: paragraphs
      .map(lines => lines.filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n'),
  };
}
