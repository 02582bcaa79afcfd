import {
  cypress,
  distantHills,
  distantRoofs,
  roundTree,
  sailboat,
  umbrellaPine,
  walkers,
  water,
} from '../scenery';
import { band, box, dome, hills, oval, polygon, row, taper } from '../shapes';
import type { Scene } from '../Sketchpad';

export const hilltop: Scene = pad => {
  distantRoofs(pad, 310, 70);
  pad.paint('leaf', hills(300, 26, 280, -130));
  pad.pick([umbrellaPine, umbrellaPine, roundTree])(
    pad,
    -pad.between(70, 100),
    340,
    pad.between(170, 200),
  );
  pad.paint('forest', hills(356, 24, 340, -70));
  cypress(pad, 250, 392, 110);
  walkers(pad, 0, 338);
};

export const lookout: Scene = pad => {
  distantHills(pad, 240);
  pad.paint(
    'wall',
    row(21, 46, x => box(x, pad.between(246, 290), 47, 400)),
    dome(-50, 240, 34, 42),
    box(-50, 238, 74, 300),
    taper(-50, 178, 8, 202),
    box(48, 206, 22, 300),
    taper(48, 176, 28, 207),
  );
  pad.paint(
    'roof',
    row(17, 58, x => taper(x, pad.between(284, 304), 76, 326, 20)),
    band(325),
  );
  pad.paint(
    'pale',
    band(318, 329),
    band(378),
    row(35, 28, x => oval(x, 362, 8, 14) + taper(x, 328, 6, 352, 10)),
  );
  pad.paint(
    'shade',
    polygon([62, 290], [124, 262], [131, 281], [66, 300]),
    box(98, 284, 6, 392),
    taper(98, 384, 34, 400, 10),
    oval(98, 284, 8),
  );
};

export const seaView: Scene = pad => {
  distantHills(pad, 268);
  water(pad, 282);
  sailboat(pad, pad.between(50, 110), 330);
  pad.paint('pale', taper(-84, 150, 44, 300, 26));
  pad.paint(
    'roof',
    taper(-84, 186, 34, 214, 30),
    taper(-84, 244, 41, 272, 37),
    taper(-84, 106, 36, 127),
    box(-84, 146, 42, 153),
  );
  pad.paint('sun', box(-84, 126, 22, 146));
  pad.paint('forest', 'M-500 400V300Q-260 260 -110 288Q-30 290 -10 340T70 400z');
};

export const parkPath: Scene = pad => {
  distantRoofs(pad, 300, 80);
  pad.paint('leaf', hills(290, 10, 300, 60));
  pad.paint('haze', 'M8 281h14Q-20 312 40 338T70 400H-50Q20 366 -16 338T8 281z');
  const tree = pad.pick([roundTree, roundTree, umbrellaPine]);
  for (const [x, base, height] of [
    [76, 300, 90],
    [-260, 330, 140],
    [280, 340, 160],
    [-96, 346, 200],
    [142, 366, 150],
  ] as const) {
    tree(pad, x, base, height + pad.between(-10, 10));
  }
  pad.paint(
    'roof',
    box(-96, 356, 58, 362),
    box(-96, 365, 58, 371),
    row(2, 46, x => box(x, 356, 4, 384), -96),
  );
  walkers(pad, 22, 372);
};

export const pond: Scene = pad => {
  distantHills(pad, 260);
  pad.paint('leaf', hills(296, 10, 260, -60));
  for (const x of [-270, -124, 136, 290]) {
    roundTree(pad, x, 310, pad.between(130, 180));
  }
  water(pad, 312);
  pad.paint(
    'roof',
    'M-110 322Q0 232 110 322H84Q0 266 -84 322zM-108 296Q0 204 108 296v5Q0 212 -108 301z',
    row(7, 34, x => box(x, 250 + x ** 2 / 256, 4, 280 + x ** 2 / 270)),
  );
  pad.paint('forest', oval(-70, 366, 24, 7), oval(-30, 382, 17, 5), oval(96, 372, 22, 6));
  pad.paint('pale', oval(-70, 360, 6), oval(100, 367, 5));
};
