import { merged, moved, stacked } from './block';
import { tileCaption } from './captions';
import { aspectOf, choosePictures, type CardPicture } from './cardPictures';
import type { CardContent, CardLayout, PlacedPicture, Rect } from './cardTypes';
import { footer } from './footer';
import { dateline, headline, noteBlock } from './heading';
import { itinerary, plainMap } from './itinerary';
import { mosaic } from './mosaic';
import type { Page } from './page';
import { stopList } from './stopList';

const MOST_TILES = 12;
/** A square card with more stops than this lists them under its pictures, not beside them. */
const MOST_STOPS_BESIDE = 9;

function tiled(content: CardContent, shown: CardPicture[], area: Rect, page: Page) {
  const frame = { ...area, y: Math.ceil(area.y), height: Math.floor(area.height) - 1 };
  const tiles = mosaic(shown.map(aspectOf), frame, page.isStory ? 12 : 8);
  return shown.map((picture, index): PlacedPicture => {
    const { stopNumber } = picture;
    const isFirstOfStop = shown.findIndex(other => other.stopNumber === stopNumber) === index;
    const size = page.type.credits + 1;
    const caption =
      stopNumber !== null && isFirstOfStop
        ? tileCaption(stopNumber, content.stopNames[stopNumber - 1] ?? '', tiles[index]!, size)
        : null;
    return { picture, frame: tiles[index]!, shape: 'tile', caption };
  });
}

/** Pictures and itinerary side by side. */
function spread(content: CardContent, body: Rect, page: Page) {
  const width = Math.round(body.width * 0.33);
  const x = body.x + body.width - width;
  const box = { width, height: body.height * 0.58 };
  const list = stopList(content.stopNames, box, page.type.stop);
  const mapHeight = body.height - list.height - page.gap;
  return {
    pictureArea: { ...body, width: body.width - width - 32 },
    list: moved(list, x, body.y + body.height - list.height),
    map: plainMap(content, { x, y: body.y, width, height: mapHeight }, page),
    isLegible: list.size >= page.type.credits,
  };
}

/** Pictures above the itinerary. */
function column(content: CardContent, body: Rect, page: Page) {
  const [least, most] = page.isStory ? [300, 460] : [170, 260];
  const band = itinerary(content, page, least, most);
  return {
    pictureArea: { ...body, height: body.height - band.height - page.gap },
    ...band.at(body.x, body.y + body.height - band.height),
  };
}

/** A mosaic of the day's pictures. Null when the words leave it too little room. */
export function journalDesign(content: CardContent, page: Page): CardLayout | null {
  const { left, top, bottom, measure, gap } = page;
  const hasOwn = content.pictures[0]?.kind === 'own';
  const shown = choosePictures(content.pictures, page.isStory && !hasOwn ? 5 : 3, MOST_TILES);
  const head = stacked(
    gap / 6,
    dateline(content, page),
    headline(content, page),
    noteBlock(content, page),
  );
  const foot = footer(content, shown, page);
  const y = top + head.height + gap * 0.7;
  const body = { x: left, y, width: measure, height: bottom - foot.height - gap - y };
  if (body.height < page.height * page.leastHeroShare) {
    return null;
  }

  const mayLieBeside = !page.isStory && content.stopNames.length <= MOST_STOPS_BESIDE;
  const beside = mayLieBeside ? spread(content, body, page) : null;
  const { pictureArea, list, map } = beside?.isLegible ? beside : column(content, body, page);
  if (pictureArea.height < page.height * page.leastHeroShare) {
    return null;
  }
  const { texts, rules } = merged(
    moved(head, left, top),
    list,
    moved(foot, left, bottom - foot.height),
  );
  const pictures = tiled(content, shown, pictureArea, page);
  const { width, height } = page;
  return { width, height, ground: 'paper', pictures, fade: null, map, texts, rules };
}
