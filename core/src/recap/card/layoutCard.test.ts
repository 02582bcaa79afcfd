import fc from 'fast-check';
import { AWKWARD_NAMES } from '../../../test/awkwardDays';
import { makePlace } from '../../../test/fixtures';
import { estimateLeg, wrapDegrees } from '../../geo';
import { CARD_DESIGNS, CARD_SIZES, MAX_RECAP_NOTE, MAX_RECAP_TITLE } from '../../model';
import { cropOf, layoutCard, shortened } from '..';
import { charactersOf, textEms } from './textWidth';
import { measureText } from './wrapText';

const SLACK = 0.01;
const CREDIT = 'Jean-Pierre Dalbéra and others from Paris, France, CC BY-SA 4.0';

function contentOf({ names, points, shapes, placePhotos, title = 'Rome', note = '', subtitle }) {
  const stops = names.map((_, index) => points[index % points.length]);
  const crop = { x: 0.5, y: 0.4 };
  return {
    title,
    subtitle,
    note,
    date: 'WEDNESDAY 29 SEPTEMBER 2027',
    imprint: 'WALKDAY',
    stopNames: names,
    route: { stops, legs: stops.slice(1).map((stop, index) => estimateLeg(stops[index], stop)) },
    figures: [
      { value: '~12.4', label: 'km walked' },
      { value: String(names.length), label: 'places' },
      { value: '~10 h 45', label: 'out and about' },
      { value: 'No sunset', label: 'midnight sun' },
    ],
    pictures: [
      ...shapes.map(([width, height], index) => {
        const stopNumber = index % 4 === 3 ? null : (index % names.length) + 1;
        return { kind: 'own', id: `p${index}`, width, height, crop, stopNumber };
      }),
      ...names.map((_, index) => ({
        kind: placePhotos ? 'place' : 'drawing',
        place: makePlace(`s${index}`),
        stopNumber: index + 1,
        ...{ width: 1280, height: 853, crop },
      })),
    ],
    creditsFor: shown =>
      shown.flatMap(it => (it.kind === 'place' ? `${it.stopNumber} ${CREDIT}` : [])).join(' · '),
    north: 'N',
    formatDistance: meters => `${meters} m`,
  };
}

const name = fc.constantFrom(...AWKWARD_NAMES, 'Pantheon', 'Old Town', `<b>&"' {{x}}`);
const phrase = (most: number) =>
  fc.array(name, { minLength: 1, maxLength: 6 }).map(words => shortened(words.join(' '), most));
const step = fc.oneof(fc.constant(0), fc.integer({ min: -150, max: 150 }));

const anyDay = (mostStops: number) =>
  fc.record({
    names: fc.array(name, { minLength: 1, maxLength: mostStops, size: 'max' }),
    points: fc.array(
      fc
        .tuple(step, step)
        .map(([y, x]) => ({ lat: 60 + y / 1e4, lon: wrapDegrees(180 + x / 1e4) })),
      { minLength: 1, maxLength: 20, size: 'max' },
    ),
    shapes: fc.array(
      fc.constantFrom([1920, 1440], [1440, 1920], [1080, 1920], [1920, 400], [500, 500]),
      { maxLength: 12, size: 'max' },
    ),
    placePhotos: fc.boolean(),
    title: fc.oneof(fc.constant('Rome'), phrase(MAX_RECAP_TITLE), fc.constant('W'.repeat(60))),
    subtitle: phrase(50),
    note: fc.oneof(fc.constant(''), phrase(MAX_RECAP_NOTE), fc.constant('東'.repeat(120))),
  });

const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > SLACK &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > SLACK;

const holds = (outer, inner) =>
  inner.x >= outer.x - SLACK &&
  inner.y >= outer.y - SLACK &&
  inner.x + inner.width <= outer.x + outer.width + SLACK &&
  inner.y + inner.height <= outer.y + outer.height + SLACK;

const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** How far a round thing's middle is from another thing's edge. */
function reach(from, { frame, round }) {
  const middle = centreOf(frame);
  const [across, down] = [Math.abs(from.x - middle.x), Math.abs(from.y - middle.y)];
  return round
    ? Math.hypot(across, down) - frame.width / 2
    : Math.hypot(Math.max(0, across - frame.width / 2), Math.max(0, down - frame.height / 2));
}

function collide(a, b) {
  const [round, other] = a.round ? [a, b] : [b, a];
  return round.round
    ? reach(centreOf(round.frame), other) < round.frame.width / 2 - SLACK
    : overlap(a.frame, b.frame);
}

function faultsOf(layout, content) {
  const { width, height, texts, rules, pictures, map, fade } = layout;
  const { pins, pinRadius: radius, lines } = map.sketch;
  const onCard = ({ x, y }) => ({ x: x + map.frame.x, y: y + map.frame.y });
  const things = [
    ...texts.map(({ text, frame }) => ({ name: text, frame })),
    ...[...rules, map.scaleBar, map.northArrow].flatMap(frame =>
      frame ? { name: 'rule', frame } : [],
    ),
    ...pins.map(onCard).map(({ x, y }) => ({
      name: 'pin',
      round: true,
      frame: { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius },
    })),
    // The title may lie on the darker half of a cover's fade, and on nothing above it.
    ...pictures.map(({ frame, shape }) => ({
      name: 'picture',
      round: shape === 'circle',
      frame: fade ? { ...frame, height: fade.y + fade.height / 2 } : frame,
    })),
  ];
  const faults = things.flatMap((thing, index) => [
    ...(holds({ x: 0, y: 0, width, height }, thing.frame) ? [] : [`${thing.name} leaves the card`]),
    ...things
      .slice(0, index)
      .filter(other => collide(thing, other))
      .map(other => `${thing.name} overlaps ${other.name}`),
  ]);
  const check = (isWell, fault) => isWell || faults.push(fault);

  for (const { points } of lines) {
    const [from, to] = [onCard(points[0]), onCard(points.at(-1))];
    for (let share = 0; share <= 1; share += 0.1) {
      const at = { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
      const crossed = things.find(thing => thing.name !== 'pin' && reach(at, thing) <= 0);
      check(!crossed, `the route crosses ${crossed?.name}`);
    }
  }
  const captions = pictures.flatMap(({ caption }) => caption ?? []);
  for (const { text, face, size, tracking, frame } of [...texts, ...captions]) {
    const needed = textEms(text, face) * size + charactersOf(text).length * tracking;
    check(needed <= frame.width + SLACK, `${text} is cut off`);
  }
  for (const { picture, frame, caption } of pictures) {
    check(!caption || holds(frame, caption.frame), 'a caption leaves its picture');
    check(Math.min(frame.width, frame.height) >= 40, 'a picture is a sliver');
    const whole = cropOf(picture, frame);
    check(holds(whole, { ...frame, x: 0, y: 0 }), 'a photo leaves a gap');
    const stretch = whole.width / whole.height / (picture.width / picture.height);
    check(Math.abs(stretch - 1) < 1e-9, 'a photo is stretched');
  }
  const squeezed = text => text.replace(/\s/g, '');
  const printed = squeezed(texts.map(line => line.text).join(''));
  const credits = content.creditsFor(pictures.map(placed => placed.picture));
  for (const words of [
    content.title,
    content.subtitle,
    content.note,
    credits,
    ...content.stopNames,
  ]) {
    check(printed.includes(squeezed(words)), `${words} is not printed`);
  }
  check(pins.length === content.stopNames.length, 'a stop has no pin');
  return faults;
}

describe.each(CARD_DESIGNS.flatMap(design => CARD_SIZES.map(size => [design, size])))(
  'the %s design at %s size',
  (design, size) => {
    test('nothing overlaps, leaves the card, is cut off, stretched or left unsaid', () => {
      fc.assert(
        fc.property(anyDay(20), day => {
          const content = contentOf(day);
          const layout = layoutCard(content, design, size);
          expect([layout.width, layout.height]).toEqual([1080, size === 'story' ? 1920 : 1080]);
          expect(faultsOf(layout, content)).toEqual([]);
          expect(Math.min(...layout.texts.map(line => line.size))).toBeGreaterThanOrEqual(11);
        }),
        { seed: 2027, numRuns: 50, endOnFailure: true },
      );
    });

    test('the longest trip that can be planned still has a card', () => {
      const [day] = fc.sample(anyDay(1), { seed: 1, numRuns: 1 });
      const names = Array.from({ length: 50 }, (_, index) => AWKWARD_NAMES[index % 15]);
      const content = contentOf({ ...day, names, title: 'W'.repeat(60), note: '東'.repeat(120) });
      expect(faultsOf(layoutCard(content, design, size), content)).toEqual([]);
    });
  },
);

test.each(CARD_SIZES)("a %s journal shows each of the traveller's photos, up to twelve", size => {
  const points = [{ lat: 0, lon: 0 }];
  for (const count of [3, 7, 12, 30]) {
    const shapes = Array(count).fill([1920, 1440]);
    const content = contentOf({ names: ['A', 'B'], points, shapes, subtitle: 'Roma' });
    const { pictures } = layoutCard(content, 'journal', size);
    expect(pictures.map(placed => placed.picture)).toEqual(
      content.pictures.slice(0, Math.min(12, count)),
    );
    const areas = pictures.map(({ frame }) => frame.width * frame.height);
    expect(areas[0]).toBe(Math.max(...areas));
  }
});

test('a square card gives a route that runs north the whole height, beside its stops', () => {
  const points = [0, 0.01, 0.02].map(lat => ({ lat, lon: 0 }));
  const content = contentOf({ names: ['A', 'B', 'C'], points, shapes: [], subtitle: 'Roma' });
  const { map, texts } = layoutCard(content, 'route', 'square');
  const { x, y, width, height } = map.panel;
  const beside = { x: x + width, y, width: 1080, height };
  expect(texts.filter(line => holds(beside, line.frame)).map(line => line.text)).toEqual([
    ...'1A2B3C',
  ]);
});

test('a line in Arabic or Hebrew starts at the right margin', () => {
  const day = { names: ['A'], points: [{ lat: 0, lon: 0 }], shapes: [], subtitle: 'Roma' };
  const alignOf = note =>
    layoutCard(contentOf({ ...day, note }), 'journal', 'story').texts.find(
      line => line.text === note,
    ).align;
  expect(['🌅 أجمل يوم', 'יום יפה', 'Sunset in القاهرة'].map(alignOf)).toEqual([
    'right',
    'right',
    'left',
  ]);
});

test('lines break between words or CJK characters, and never inside an emoji', () => {
  const wrapText = (text, face, ems) => measureText(text, face).wrap(ems);
  expect(wrapText('Piazza del Popolo', 'headline', 5)).toEqual(['Piazza del', 'Popolo']);
  expect(wrapText('東京都、浅草寺', 'headline', 3.2)).toEqual(['東京', '都、浅', '草寺']);
  expect(wrapText('👨‍👩‍👧‍👦🇮🇹👍🏽', 'headline', 1.5)).toEqual(['👨‍👩‍👧‍👦', '🇮🇹', '👍🏽']);
  expect(shortened('  a\n👨‍👩‍👧‍👦🇮🇹👍🏽 ', 4)).toBe('a 👨‍👩‍👧‍👦…');
});
