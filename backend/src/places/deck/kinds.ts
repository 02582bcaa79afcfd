import type { PlaceKind } from '@walkday/core';
import { fold } from './names';

/** Whole words. A leading `*` lets one end a compound, as in "Frauenkirche". */
const anyOf = (words: string): RegExp =>
  new RegExp(`\\b(?:${words.trim().split(/,\s*/).join('|').replaceAll('*', '[a-z]*')})\\b`, 'g');

const KIND_WORDS: [PlaceKind, RegExp][] = [
  [
    'museum',
    anyOf(`*museums?, *museo, musee, museu, musei, *museet, muzeum, galler(?:y|ies), pinacoteca,
      *pinakothek, kunsthalle, (?:arts?|science|heritage|history) cent(?:er|re), exhibitions?,
      collection`),
  ],
  [
    'viewpoint',
    anyOf(`view, viewpoint, lookout, overlook, belvedere, mirador, miradouro, panorama,
      (?:observation|viewing) (?:deck|tower|platform|point), skydeck`),
  ],
  [
    'sacred',
    anyOf(`church, cathedrale?, ca?t+edral+e?, basilica, basilique, chapel, chapelle, cappella,
      abbey, abbaye, priory, minster, monastery, convent, friary, temple, shrine, mosque, masjid,
      camii?, synagogue, pagoda, stupa, wat, mandir, gurdwara, duomo, dom, chiesa, eglise, iglesia,
      igreja, *kirche, *kerk, *kyrkan?, *kirke, *kirkko, kirk, jinja, jingu, taisha, notre.dame,
      santa maria, ^mission (?:san|santa), [a-z]+-(?:ji|dera|in|do)$`),
  ],
  [
    'market',
    anyOf(`markets?(?: hall)?, marketplace, bazaar, souk, souq, mercato, mercado, mercat, marche, *markt,
      markthalle, kauppahalli`),
  ],
  [
    'park',
    anyOf(`*park, parc, parco, parque, gardens?, jardi[mn]s?, giardin[oi], *garten, arboretum, beach,
      cemetery, graveyard, promenade, forest, woods?, lake, (?:nature )?reserve, preserve, waterfall,
      falls, wetlands, wildlife refuge`),
  ],
  [
    'neighbourhood',
    anyOf(`neighbou?rhood, district, quarter, quartier, barrio, old (?:town|city), altstadt,
      chinatown, medina, ^\\D+ (?:street|avenue|boulevard|lane)$, waterfront`),
  ],
  [
    'landmark',
    anyOf(`palaces?, palais, palazzo, palacio, castle, castello, castillo, chateau, *schloss, fort,
      fortress, fortifications?, citadel, towers?, torre, *turm, gate, porta, porte, arch, arc, arche,
      bridge, ponte?, *brucke, square, piazza, plaza, *platz, monument, memorial, statue, fountain,
      fontana, column, obelisk, pyramid, ruins?, forum, fora, amphitheatre, odeon, baths, terme,
      aqueduct, walls?, mausoleum, tomb, catacombe?s, lighthouse, windmills?, (?:town|city) hall,
      parliament, capitol, opera, library, acropolis, archaeological site, ancient [a-z]+, mansion,
      historic (?:house|building|site), landmark, pier, skyscraper, standing stones, battlefield,
      (?:house|hall|building|mill|manor|cottage)$`),
  ],
  ['other', anyOf('zoo, aquarium, planetarium, observatory')],
];

// "Parc Güell" and "Museo Palazzo Venezia" lead with their noun, unlike "Museum Square".
const LEADING_NOUN =
  /^(?:muse[eoui](?!m (?:square|park|gardens?|quarter|district)$)|parc|parque|jardin|piazza|plaza|mercato|chiesa)/;
// "Library and Museum" and "Hall of Fame Museum" take a museum's time, unlike a fountain beside one.
const NAMES_A_MUSEUM =
  /^(?:(?! (?:at|by|near|behind|beside|outside|opposite) )[^,(])*museum(?:$| (?:and|&) )/;

/** The kind that a name or a description states, going by the noun that it is built on. */
export function kindFromWords(text: string): PlaceKind | null {
  const folded = fold(text);
  if (NAMES_A_MUSEUM.test(folded)) {
    return 'museum';
  }
  // "Museum of Garden History" is a museum, and "Cathedral Square" a square.
  for (const phrase of folded.split(/ (?:of|in|at|on|near|with|and|de|di|del|du) |[,(]/)) {
    const found = KIND_WORDS.flatMap(([kind, words]) =>
      [...phrase.matchAll(words)].map(({ 0: word, index }) => ({ kind, end: index + word.length })),
    );
    const last = found.toSorted((a, b) => b.end - a.end)[0];
    const leads = LEADING_NOUN.test(phrase);
    const chosen = leads ? found.toSorted((a, b) => a.end - b.end)[0] : last;
    if (chosen) {
      return chosen.kind;
    }
  }
  return null;
}

/** What a sentence says that its subject is: "a small museum" in "X is a small museum by the sea". */
export function kindFromSentence(sentence: string): PlaceKind | null {
  const [, predicate = sentence] = /\b(?:is|are|was) (?:an?|the|one of) (.*)/.exec(sentence) ?? [];
  return kindFromWords(predicate.split(/[.;:]| (?:that|which|where|by|for|from|to) /, 1)[0] ?? '');
}

/** Signs that a text is about a museum, though it never says "is a museum". */
const SHOWS_EXHIBITS =
  /\b(?:(?:the|this|only|its) museums?|exhibits|permanent collection|(?:houses|holds|home to|presents|displays) (?:[a-z-]+ ){0,5}(?:museum|collections?))\b/;
const SAINT = /^(?:st\.? |saint |san |santa |santo |santi |sant[aeiou]|sao )/;
const SAINTS_NAMESAKE =
  /\b(?:court|station|hospital|school|college|island|hill|bay|docks?|cross)|courthouse/;

/** A last guess, for a sight whose name and opening sentence name no kind. */
export function kindFromHints(name: string, text: string): PlaceKind | null {
  if (SHOWS_EXHIBITS.test(fold(text))) {
    return 'museum';
  }
  // Guides list a church by its saint alone.
  if (SAINT.test(fold(name)) && !SAINTS_NAMESAKE.test(fold(name))) {
    return 'sacred';
  }
  return /^\W*(?:(?:great|fine|good|panoramic|sweeping|stunning) )+views\b/i.test(text)
    ? 'viewpoint'
    : null;
}

const KIND_BY_CLASS = new Map<string, PlaceKind>([
  ['Q33506', 'museum'],
  ['Q207694', 'museum'], // art museum
  ['Q17431399', 'museum'], // national museum
  ['Q16735822', 'museum'], // history museum
  ['Q3329412', 'museum'], // archaeological museum
  ['Q1970365', 'museum'], // natural history museum
  ['Q588140', 'museum'], // science museum
  ['Q2087181', 'museum'], // historic house museum
  ['Q16970', 'sacred'], // church building
  ['Q2977', 'sacred'], // cathedral
  ['Q120560', 'sacred'], // minor basilica
  ['Q32815', 'sacred'], // mosque
  ['Q34627', 'sacred'], // synagogue
  ['Q5393308', 'sacred'], // Buddhist temple
  ['Q845945', 'sacred'], // Shinto shrine
  ['Q842402', 'sacred'], // Hindu temple
  ['Q22698', 'park'],
  ['Q22746', 'park'], // urban park
  ['Q167346', 'park'], // botanical garden
  ['Q123705', 'neighbourhood'],
  ['Q23413', 'landmark'], // castle
  ['Q16560', 'landmark'], // palace
  ['Q174782', 'landmark'], // square
  ['Q839954', 'landmark'], // archaeological site
]);

export const kindFromClasses = (classIds: readonly string[]): PlaceKind | null =>
  classIds.map(id => KIND_BY_CLASS.get(id)).find(Boolean) ?? null;

const HISTORY = anyOf(`ancient, medieval, roman, byzantine, ottoman, renaissance, baroque, gothic,
  histor(?:y|ic|ical), archa?eological, ruins?, dynasty, emperor, castle, palace, fortress, fort,
  citadel, monument, memorial, mausoleum, tomb, 1?\\dth.century, (?:in|from) 1[0-8]\\d\\d, in [3-9]\\d\\d`);

export const soundsHistoric = (text: string): boolean => fold(text).search(HISTORY) >= 0;

const PASSING = anyOf(`festivals?, fest, faire?, carnival, parade, marathon, matsuri, biennale,
  fireworks, christmas market, night$, week$, (?:walking|bus|boat|bike|guided|city|food|ghost) tours?,
  tours, [a-z]+ tour$, cruises?, excursions?, sightseeing, rentals?, hire, class(?:es)?, lessons?,
  screenings?, (?:city|museum|tourist) (?:pass|card), (?:tourist|visitors?) (?:information|office)`);

/** An event, a tour or a service, which a walker can't just turn up at. */
export const isPassing = (name: string): boolean =>
  fold(name).search(PASSING) >= 0 && !/museum|hall|church|cathedral|garden|bridge/i.test(name);

export const isPassingSection = (heading: string): boolean =>
  /\b(?:events?|festivals?|tours?|itinerar(?:y|ies)|cruises?|classes|nightlife)\b/i.test(heading);

const HOST = '(?:restaurant|cafe|bar|pub|inn|hotel|hostel|nightclub|supermarket)';
const HOSPITALITY = anyOf(`^(?:the )?${HOST}, ${HOST}$`);
const PASTIME = anyOf(`club, golf, cinemas?, theat(?:er|re), playhouse, spa, fitness, gym, karaoke,
  casino, bowling, rink, stadium, arena, raceway, racecourse, school, leisure, sports?, playground,
  (?:water|theme|amusement|skate|car|business|industrial|retail|science) ?park, waterworks, mall`);
const EVERYDAY = anyOf(`station, airport, hospital, university, college, company, embassy, ministry,
  constituency, diocese, archdiocese, municipality, county, province, battle, siege, treaty, attack,
  bombing, massacre, riots?, fire, earthquake, championships?, team, highway, motorway, road, list,
  timeline, history of`);

export const isHospitality = (name: string): boolean =>
  // A French hôtel de ville or Hôtel-Dieu lets no rooms.
  fold(name.replace(/h[oô]tel[- ](?:des?|du|dieu|d')\b/i, '')).search(HOSPITALITY) >= 0 &&
  kindFromWords(name) !== 'museum';

/** Under "Do", a hall or an opera is somewhere to hear a performance. */
export const isAuditorium = (name: string): boolean =>
  /\b(?:(?:concert|music|symphony|orchestra|philharmonic) hall|opera|odeon)\b/.test(fold(name));

export const isPastime = (name: string): boolean => fold(name).search(PASTIME) >= 0;

/** The many things with an encyclopedia article and coordinates that nobody goes to see. */
export const isEveryday = (text: string): boolean => fold(text).search(EVERYDAY) >= 0;

const GONE =
  '(?:permanently closed|closed (?:permanently|for good|down)|no longer (?:exists|stands)|demolished)';
const MARKED_GONE = new RegExp(`\\b${GONE}\\b`, 'i');

/** For a name, where any such word is about the place itself. */
export const isMarkedGone = (text: string): boolean => MARKED_GONE.test(text);

// A sentence may as well tell of what stood there before: "a power station that closed down".
const SUBJECT_IS_GONE = new RegExp(
  `^\\W*(?:note: |sadly,? |unfortunately,? )?(?:(?:it|this(?: \\w+)?|the (?:museum|gallery|attraction|site)) )?(?:(?:is|was|has|been|now) )*${GONE}\\b`,
  'i',
);

/** "Demolished and rebuilt in 1912" is still there. */
export const saysItIsGone = (sentence: string): boolean =>
  SUBJECT_IS_GONE.test(sentence) &&
  !/\b(?:re-?(?:built|opened|constructed)|restored)\b/i.test(sentence);
