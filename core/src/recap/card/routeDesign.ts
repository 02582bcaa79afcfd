import { layoutSketch } from '../../sketch';
import { inset, merged, moved, stacked, textLines } from './block';
import type { CardPicture } from './cardPictures';
import type { CardContent, CardLayout, Rect } from './cardTypes';
import { footer } from './footer';
import { heading, noteBlock } from './heading';
import { medallions } from './medallions';
import type { Page } from './page';
import { stopList } from './stopList';

const LEGEND_WIDTH = 170;

/** A round distance that is at most as long as the legend. */
function roundMeters(unitsPerMeter: number): number {
  const most = LEGEND_WIDTH / unitsPerMeter;
  const power = 10 ** Math.floor(Math.log10(most));
  return power * ([5, 2].find(step => step * power <= most) ?? 1);
}

/** The scale at the bottom left of the map, and north at the bottom right. */
function legendOf(content: CardContent, panel: Rect, unitsPerMeter: number, { type }: Page) {
  const { x, y, width, height } = inset(panel, type.label * 1.2);
  const style = { face: 'label', size: type.credits, ink: 'soft', leading: 1.4 } as const;
  const meters = roundMeters(unitsPerMeter);
  const [line, floor] = [style.size * style.leading, y + height];
  const scaleBar = { x, y: floor - 8, width: meters * unitsPerMeter, height: 8 };
  const northArrow = {
    x: x + width - line * 0.7,
    y: floor - line,
    width: line * 0.7,
    height: line,
  };
  const labels = merged(
    moved(
      textLines([content.formatDistance(meters)], LEGEND_WIDTH, style),
      x,
      scaleBar.y - line - 2,
    ),
    moved(textLines([content.north], line, style), northArrow.x - line, northArrow.y),
  );
  const keepClear = [scaleBar, northArrow, ...labels.texts.map(text => text.frame)];
  return { scaleBar, northArrow, labels, keepClear };
}

/** One picture a stop. The traveller's spare photos make up the number before any place's do. */
function picturesFor({ pictures }: CardContent, most: number): CardPicture[] {
  const leads = (picture: CardPicture) =>
    picture.stopNumber === null ||
    pictures.find(other => other.stopNumber === picture.stopNumber) === picture;
  const own = pictures.filter(picture => picture.kind === 'own');
  const others = pictures.filter(picture => picture.kind !== 'own' && leads(picture));
  return [...own.filter(leads), ...own.filter(picture => !leads(picture)), ...others].slice(
    0,
    most,
  );
}

/** The route as an illustrated map, with pictures set beside their stops. */
export function routeDesign(content: CardContent, page: Page): CardLayout | null {
  const { width, height, left, top, bottom, measure, gap, type, isStory } = page;
  const offered = picturesFor(content, isStory ? 6 : 4);
  const head = heading(content, page);
  const stops = content.stopNames.length;
  const box = { width: measure, height: height * 0.2 };
  const names = stopList(content.stopNames, box, type.stop, Math.min(stops, isStory ? 2 : 3));
  const list = stacked(gap * 0.7, noteBlock(content, page), names);
  const listTop = bottom - footer(content, offered, page).height - gap - list.height;
  const y = Math.round(top + head.height + gap * 0.7);
  const panel = { x: left, y, width: measure, height: Math.floor(listTop - gap - y) };
  if (panel.height < Math.max(height * page.leastHeroShare, 220)) {
    return null;
  }

  const margin = type.label * 1.6;
  const ground = { ...inset(panel, margin), height: panel.height - margin - type.label * 3.4 };
  const pinRadius = type.pin * (stops > 10 ? 1.05 : 1.3);
  // A single stop stands under its picture, which then fills the map.
  const radius =
    stops === 1 ? Math.min(ground.height * 0.38, 380) : Math.min(panel.height * 0.23, 150);
  const drop = stops === 1 ? Math.min(2 * radius, ground.height - 2 * pinRadius) : 0;
  const frame = { ...ground, y: ground.y + drop, height: ground.height - drop };
  const padding = Math.min(frame.height, frame.width) * 0.03;
  const sketch = layoutSketch(content.route, { ...frame, pinRadius, padding });
  const { labels, keepClear, ...legend } = legendOf(content, panel, sketch.unitsPerMeter, page);

  const { pictures, leaders } = medallions(offered, { frame, sketch }, panel, keepClear, radius);

  const shown = pictures.map(({ picture }) => picture);
  const { texts, rules } = merged(
    moved(head, left, top),
    labels,
    moved(list, left, listTop),
    moved(footer(content, shown, page), left, listTop + list.height + gap),
  );
  const map = { frame, sketch, panel, leaders, ...legend };
  return { width, height, ground: 'paper', pictures, fade: null, map, texts, rules };
}
