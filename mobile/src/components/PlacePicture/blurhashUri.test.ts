import { blurhashUri } from './blurhashUri';
import { encode } from 'blurhash';

test('a blurhash becomes a bitmap that keeps its colours the right way up', () => {
  const redOverBlue = Array.from({ length: 64 }, (_, pixel) =>
    pixel < 32 ? [255, 0, 0, 255] : [0, 0, 255, 255],
  );
  const uri = blurhashUri(encode(Uint8ClampedArray.from(redOverBlue.flat()), 8, 8, 1, 3));
  const bitmap = Buffer.from(uri.split(',')[1], 'base64');
  expect([bitmap.toString('latin1', 0, 2), bitmap.readUInt32LE(2)]).toEqual(['BM', bitmap.length]);
  const [bottomBlue, , bottomRed] = bitmap.subarray(bitmap.readUInt32LE(10));
  const [topBlue, , topRed] = bitmap.subarray(-3);
  expect([bottomBlue > bottomRed, topRed > topBlue]).toEqual([true, true]);
});

test('a missing or broken blurhash gives no picture', () => {
  expect(['', 'nonsense'].map(blurhashUri)).toEqual([null, null]);
});
