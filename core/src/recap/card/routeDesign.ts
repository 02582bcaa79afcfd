import { layoutSketch } from '../../sketch';
import { inset, merged, moved, stacked, textLines } from './block';
import { choosePictures } from './cardPictures';
import type { CardContent, CardLayout, Rect } from './cardTypes';
import { footer } from './footer';
import { dateline, headline, noteBlock } from './heading';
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

/** The route as an illustrated map, with pictures set beside their stops. */
export function routeDesign(content: CardContent, page: Page): CardLayout | null {
  const { width, height, left, top, bottom, measure, gap, type, isStory } = page;
  const offered = choosePictures(content.pictures, isStory ? 4 : 3, isStory ? 8 : 5);
  const head = stacked(
    gap / 6,
    dateline(content, page),
    headline(content, page),
    noteBlock(content, page),
  );
  const list = stopList(
    content.stopNames,
    { width: measure, height: height * 0.2 },
    type.stop,
    Math.min(content.stopNames.length, isStory ? 2 : 3),
  );
  const listTop = bottom - footer(content, offered, page).height - gap - list.height;
  const y = Math.round(top + head.height + gap * 0.7);
  const panel = { x: left, y, width: measure, height: Math.floor(listTop - gap - y) };
  if (panel.height < Math.max(height * page.leastHeroShare, 220)) {
    return null;
  }

  const margin = type.label * 1.6;
  const frame = { ...inset(panel, margin), height: panel.height - margin - type.label * 3.4 };
  const pinRadius = type.pin * (content.stopNames.length > 10 ? 1.05 : 1.3);
  const padding = Math.min(frame.height, frame.width) * 0.04;
  const sketch = layoutSketch(content.route, { ...frame, pinRadius, padding });
  const { labels, keepClear, ...legend } = legendOf(content, panel, sketch.unitsPerMeter, page);
  const radius = Math.min(panel.height * 0.27, 172);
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
