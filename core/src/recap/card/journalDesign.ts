import { inset, merged, moved } from './block';
import { tileCaption } from './captions';
import { aspectOf, choosePictures, type CardPicture } from './cardPictures';
import type { CardContent, CardLayout, PlacedPicture, Rect } from './cardTypes';
import { footer } from './footer';
import { heading, noteBlock } from './heading';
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
      stopNumber !== null && isFirstOfStop && content.stopNames.length > 1
        ? tileCaption(stopNumber, content.stopNames[stopNumber - 1] ?? '', tiles[index]!, size)
        : null;
    return { picture, frame: tiles[index]!, shape: 'tile', caption };
  });
}

/** Pictures and itinerary side by side, over the traveller's line. */
function spread(content: CardContent, body: Rect, page: Page) {
  const note = noteBlock(content, page);
  const height = body.height - (note.height && note.height + page.gap * 0.7);
  const width = Math.round(body.width * 0.33);
  const x = body.x + body.width - width;
  const list = stopList(
    content.stopNames,
    { width: width - 16, height: height * 0.58 },
    page.type.stop,
  );
  const panel = { x, y: Math.ceil(body.y), width, height: height - list.height - page.gap };
  return {
    pictureArea: { ...body, width: body.width - width - 8, height },
    words: merged(
      moved(list, x + 16, body.y + height - list.height),
      moved(note, body.x, body.y + body.height - note.height),
    ),
    map: { ...plainMap(content, inset(panel, 18), page), panel },
    isLegible: list.size >= page.type.credits,
  };
}

/** Pictures, then the traveller's line, then the itinerary. */
function column(content: CardContent, body: Rect, page: Page) {
  const [least, most] = page.isStory ? [300, 460] : [170, 260];
  const band = itinerary(content, page, least, most);
  const note = noteBlock(content, page);
  const bandTop = body.y + body.height - band.height;
  const noteTop = bandTop - (note.height && note.height + page.gap * 0.7);
  const { list, map } = band.at(body.x, bandTop);
  return {
    pictureArea: { ...body, height: noteTop - page.gap * (note.height ? 0.7 : 1) - body.y },
    words: merged(list, moved(note, body.x, noteTop)),
    map,
  };
}

/** A mosaic of the day's pictures. Null when the words leave it too little room. */
export function journalDesign(content: CardContent, page: Page): CardLayout | null {
  const { left, top, bottom, measure, gap } = page;
  const hasOwn = content.pictures[0]?.kind === 'own';
  const shown = choosePictures(content.pictures, page.isStory && !hasOwn ? 5 : 3, MOST_TILES);
  const head = heading(content, page);
  const foot = footer(content, shown, page);
  const y = top + head.height + gap * 0.7;
  const body = { x: left, y, width: measure, height: bottom - foot.height - gap - y };
  if (body.height < page.height * page.leastHeroShare) {
    return null;
  }

  const stops = content.stopNames.length;
  const mayLieBeside = !page.isStory && stops > 1 && stops <= MOST_STOPS_BESIDE;
  const beside = mayLieBeside ? spread(content, body, page) : null;
  const { pictureArea, words, map } = beside?.isLegible ? beside : column(content, body, page);
  if (pictureArea.height < page.height * page.leastHeroShare) {
    return null;
  }
  const { texts, rules } = merged(
    moved(head, left, top),
    words,
    moved(foot, left, bottom - foot.height),
  );
  const pictures = tiled(content, shown, pictureArea, page);
  const { width, height } = page;
  return { width, height, ground: 'paper', pictures, fade: null, map, texts, rules };
}
