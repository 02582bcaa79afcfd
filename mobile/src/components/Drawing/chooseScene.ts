import type { PlaceKind } from '@walkday/core';
import * as halls from './scenes/halls';
import * as monuments from './scenes/monuments';
import * as outdoors from './scenes/outdoors';
import * as sacred from './scenes/sacred';
import * as streets from './scenes/streets';
import type { Scene, Sketchpad } from './Sketchpad';

type Scenes = readonly [Scene, ...Scene[]];

const BY_KIND: Record<PlaceKind, Scenes> = {
  landmark: [halls.portico, halls.palace, monuments.clockTower, monuments.obelisk],
  museum: [halls.portico, halls.palace, streets.modernGallery, streets.pictureGallery],
  viewpoint: [outdoors.hilltop, outdoors.lookout, streets.hillTown],
  neighbourhood: [streets.street, streets.street, streets.hillTown],
  park: [outdoors.parkPath, outdoors.pond, outdoors.hilltop],
  sacred: [sacred.rotunda],
  market: [streets.stalls, streets.marketHall],
  other: [streets.street, monuments.fountain, halls.palace],
};

const BUILT: PlaceKind[] = ['landmark', 'other', 'viewpoint'];
const HOLY: PlaceKind[] = ['sacred', 'landmark'];

/** A title says more than a kind: a mosque must not be drawn as a church, nor a bridge as a palace. */
const BY_TITLE: [kinds: PlaceKind[], words: RegExp, scenes: Scenes][] = [
  [HOLY, /mosque|masjid|camii|madrasa|medersa|mahal/, [sacred.mosque]],
  [HOLY, /taisha|jing[uū]|jinja|shrine/, [sacred.torii]],
  [HOLY, /\bwat\b|stupa|chedi|mandir/, [sacred.stupa]],
  [HOLY, /pagoda/, [sacred.pagoda]],
  [['sacred'], /temple|-(ji|dera|in|d[oō])\b/, [sacred.templeHall, sacred.pagoda]],
  [HOLY, /cathedral|abbey|minster|notre-dame|sagrada/, [sacred.cathedral]],
  [HOLY, /basilica|duomo/, [sacred.domedChurch]],
  [
    ['sacred'],
    /church|chapel|kirk|kerk|monastery|convent|^(st|saint|sainte|san|sant|santa|santo)\b/,
    [sacred.chapel, sacred.domedChurch],
  ],
  [BUILT, /bridge|\bpont|viaduct|aqueduct/, [monuments.bridge]],
  [BUILT, /colosseum|amphitheat|arena|stadium/, [monuments.amphitheatre]],
  [BUILT, /forum|ruins|acropolis|agora|temple of|baths of/, [monuments.ruins]],
  [BUILT, /castle|castel|\bfort|citadel|kremlin|walls|tower of london/, [monuments.castle]],
  [BUILT, /\barch?\b|\bgate\b|\bporta\b/, [monuments.triumphalArch]],
  [BUILT, /fountain|piazza|plaza/, [monuments.fountain]],
  [BUILT, /column|obelisk|monument|square/, [monuments.obelisk]],
  [BUILT, /eiffel|tokyo tower|skytree|tv tower|cn tower|sky tower/, [monuments.tower]],
  [BUILT, /building|observat|skyline|center|petronas|burj|shard/, [streets.skyline]],
  [BUILT, /tower|clock|belfry|(town|city) hall|big ben/, [monuments.clockTower]],
  [BUILT, /pantheon|panthéon|capitol|parliament|opera|library/, [halls.portico]],
  [[...BUILT, 'museum'], /palace|palazzo|palais/, [halls.palace]],
  [
    [...BUILT, 'park', 'neighbourhood'],
    /lighthouse|beach|\bbay\b|harbour|\bpier\b/,
    [outdoors.seaView],
  ],
  [[...BUILT, 'neighbourhood'], /canal|gracht|havn|quay|waterfront|\bport\b/, [streets.canal]],
  [[...BUILT, 'neighbourhood'], /hillside|steps|stairs/, [streets.hillTown]],
  [['museum'], /modern|contemporary|design|science/, [streets.modernGallery]],
  [['museum'], /galler/, [streets.pictureGallery]],
  [['park'], /botanic/, [halls.glasshouse]],
];

export function chooseScene(pad: Sketchpad, kind: PlaceKind, title: string): Scene {
  const name = title.toLowerCase();
  const named = BY_TITLE.find(([kinds, words]) => kinds.includes(kind) && words.test(name));
  return pad.pick(named?.[2] ?? BY_KIND[kind]);
}
