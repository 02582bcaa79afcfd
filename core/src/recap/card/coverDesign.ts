import { merged, moved, stacked } from './block';
import type { CardContent, CardLayout } from './cardTypes';
import { footer } from './footer';
import { heading, noteBlock } from './heading';
import { itinerary } from './itinerary';
import type { Page } from './page';

/** One picture from edge to edge, melting into dusk under the title. */
export function coverDesign(content: CardContent, page: Page): CardLayout | null {
  const { width, height, left, bottom, gap, isStory } = page;
  const shown = content.pictures.slice(0, 1);
  const foot = footer(content, shown, page);
  const coverPage = {
    ...page,
    type: { ...page.type, title: page.type.title * 1.15, stop: page.type.stop * 0.92 },
  };
  const band = itinerary(content, coverPage, isStory ? 230 : 130, isStory ? 420 : 250);

  const title = heading(content, coverPage);
  const head = stacked(gap / 2, title, noteBlock(content, page));

  const bandTop = bottom - foot.height - gap - band.height;
  const headTop = bandTop - gap - head.height;
  if (headTop < height * page.leastHeroShare * 1.25) {
    return null;
  }
  // A drawing's flat colours turn to mud in a fade, so it ends in a clean edge above the date.
  const melts = shown[0]?.kind !== 'drawing';
  const lead = isStory ? 250 : 170;
  const pictureEnd = Math.round(melts ? headTop + lead * 0.7 : headTop - gap * 1.4);
  const fadeTop = Math.max(0, Math.round(headTop - lead));
  const { list, map } = band.at(left, bandTop);
  const { texts, rules } = merged(
    moved(head, left, headTop),
    list,
    moved(foot, left, bottom - foot.height),
  );
  const frame = { x: 0, y: 0, width, height: pictureEnd };
  return {
    width,
    height,
    ground: 'dusk',
    pictures: shown.map(picture => ({ picture, frame, shape: 'bleed', caption: null })),
    fade: melts ? { x: 0, y: fadeTop, width, height: pictureEnd + 2 - fadeTop } : null,
    map,
    texts,
    rules,
  };
}
