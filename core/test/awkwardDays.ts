import { citySchema } from '../src';
import { makePlace, ROME } from './fixtures';
import { walkedTrip } from './walkedTrip';

export const AWKWARD_NAMES = [
  'Basilica of Saint Mary of the Angels and of the Martyrs',
  '清水寺（きよみずでら）',
  'مسجد السلطان حسن',
  'Храм Василия Блаженного',
  'הכותל המערבי',
  'Gelato 🍨 and 👨‍👩‍👧‍👦 🇮🇹',
  'Museo Nacional Centro de Arte Reina Sofía',
  'วัดพระศรีรัตนศาสดาราม',
  'हवा महल',
  'Hồ Hoàn Kiếm',
  'Donaudampfschifffahrtsgesellschaftsmuseum',
  '경복궁 근정전',
  'Ακρόπολη Αθηνών',
  'WWW MMM',
  'Zoo',
];

const KINDS = ['sacred', 'museum', 'park', 'market', 'landmark', 'neighbourhood', 'viewpoint'];

/** Twenty stops in many scripts, some of them next door to each other, under the longest words. */
export const wordyTrip = () =>
  walkedTrip({
    city: citySchema.parse({
      ...ROME,
      name: 'Ho Chi Minh City',
      localName: 'Thành phố Hồ Chí Minh',
    }),
    every: 25,
    routed: false,
    places: Array.from({ length: 20 }, (_, index) =>
      makePlace(`wordy-${index}`, {
        title: AWKWARD_NAMES[index % AWKWARD_NAMES.length],
        kind: KINDS[index % KINDS.length],
        rank: index + 1,
        lat: ROME.lat + Math.sin(index / 2.5) * 0.006 * (index > 14 ? 0.05 : 1),
        lon: ROME.lon + Math.min(index, 15) * 0.0016,
      }),
    ),
    recap: {
      title: 'Twenty places before dark, and 東京 next week 🥾',
      note: 'We meant to stop for lunch at noon, then at two, and in the end ate standing up by the river as the lamps came on.',
    },
  });
