// Draws every launcher icon and the launch screen's mark from assets/icon.svg.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../src/theme/tokens';

const MOBILE = path.join(__dirname, '..');
const ANDROID = 'android/app/src/main/res/mipmap-xxxhdpi';
const IOS = 'ios/Walkday/Images.xcassets';

/** Android keeps a margin of a quarter of the icon on each side, for its masks and motion. */
const layer = (size: number) =>
  sharp(path.join(MOBILE, 'assets/icon.svg'), { density: 1200 }).resize(size * 1.5);

const square = (size: number) =>
  layer(size)
    .extract({ left: size / 4, top: size / 4, width: size, height: size })
    .flatten({ background: colors.accent });

function round(size: number) {
  const radius = size / 2;
  const disc = `<svg width="${size}" height="${size}"><circle cx="${radius}" cy="${radius}" r="${radius}"/></svg>`;
  return square(size).composite([{ input: Buffer.from(disc), blend: 'dest-in' }]);
}

const pictures = {
  [`${ANDROID}/ic_launcher_foreground.png`]: layer(288),
  [`${ANDROID}/ic_launcher.png`]: round(192),
  [`${IOS}/AppIcon.appiconset/icon.png`]: square(1024),
  [`${IOS}/LaunchMark.imageset/mark@2x.png`]: round(256),
  [`${IOS}/LaunchMark.imageset/mark@3x.png`]: round(384),
};

for (const [name, picture] of Object.entries(pictures)) {
  const file = path.join(MOBILE, name);
  void mkdir(path.dirname(file), { recursive: true }).then(() => picture.toFile(file));
}
