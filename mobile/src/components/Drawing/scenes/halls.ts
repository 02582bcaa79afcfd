import { backdrop, distantHills, GROUND, square } from '../scenery';
import { arch, band, box, dome, oval, pair, polygon, row, taper } from '../shapes';
import type { Scene } from '../Sketchpad';

export const portico: Scene = pad => {
  backdrop(pad);
  if (pad.pick([true, false])) {
    pad.paint('wall', dome(0, 208, 98, 92), box(0, 108, 26, 120));
  }
  const columns = pad.pick([6, 8]);
  pad.paint('shade', box(0, 220, 220, GROUND));
  pad.paint('roof', taper(0, 156, 256, 214), box(0, 334, 248, 344), box(0, 343, 272, GROUND));
  pad.paint('wall', taper(0, 172, 160, 207));
  pad.paint(
    'pale',
    box(0, 213, 240, 228),
    row(columns, 212 / (columns - 1), x => taper(x, 228, 16, 334, 13)),
  );
  square(pad, 168);
};

export const palace: Scene = pad => {
  distantHills(pad);
  const windows = (top: number) => pair(104, x => row(4, 28, at => arch(at, top, 13, top + 28), x));
  pad.paint('wall', box(0, 238, 330, GROUND));
  pad.paint(
    'roof',
    taper(0, 210, 340, 239, 300),
    pad.pick([dome(0, 196, 42, 50), taper(0, 146, 92, 196, 44)]),
    box(0, 112, 2.5, 150),
    polygon([1, 112], [26, 120], [1, 128]),
  );
  pad.paint('pale', box(0, 194, 92, GROUND), box(0, 291, 330, 295), windows(252));
  pad.paint(
    'shade',
    windows(308),
    arch(0, 296, 34, GROUND),
    row(3, 26, x => arch(x, 244, 13, 278)),
    oval(0, 218, 9),
    box(0, 190, 102, 197),
  );
  square(pad, 200);
};

export const glasshouse: Scene = pad => {
  distantHills(pad);
  pad.paint(
    'pale',
    arch(0, 170, 130, GROUND),
    pair(84, x => arch(x, 250, 130, GROUND)),
    arch(0, 148, 26, 180),
  );
  pad.paint(
    'leaf',
    oval(-20, 300, 34, 50),
    oval(24, 284, 28, 62),
    pair(104, x => oval(x, 326, 30, 26)),
  );
  pad.paint(
    'roof',
    row(5, 26, x => box(x, 172 + Math.abs(x) ** 2 / 110, 2.5, GROUND)),
    pair(104, x => row(3, 26, at => box(at, 256 + (Math.abs(at) - 78) ** 2 / 150, 2.5, GROUND), x)),
    box(0, 234, 130, 237),
    box(0, 304, 296, 307),
    box(0, 340, 302, GROUND),
    arch(0, 304, 30, GROUND),
    band(GROUND - 1, GROUND),
  );
  square(pad, 180);
};
