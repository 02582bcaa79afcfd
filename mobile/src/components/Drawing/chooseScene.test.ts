import { BUILT_IN_CITIES, loadStarterDeck } from '@walkday/core';
import { chooseScene } from './chooseScene';
import { Sketchpad } from './Sketchpad';

test.each([
  ['sacred', 'Blue Mosque', 'mosque'],
  ['sacred', 'Great Synagogue', 'rotunda'],
  ['sacred', 'Fushimi Inari Shrine', 'torii'],
  ['landmark', 'Tower Bridge', 'bridge'],
  ['landmark', 'Colosseum', 'amphitheatre'],
])('the %s place "%s" gets the scene %s', (kind, title, scene) => {
  expect(chooseScene(new Sketchpad(title), kind, title).name).toBe(scene);
});

test('every starter place gets a whole drawing of few paths', async () => {
  for (const city of BUILT_IN_CITIES) {
    for (const { id, kind, title } of await loadStarterDeck(city.id)) {
      const pad = new Sketchpad(id);
      chooseScene(pad, kind, title)(pad);
      expect(pad.layers.length).toBeLessThan(45);
      expect(pad.layers.map(layer => layer.path).join('')).toMatch(/^M[\d\s.\-eMLHVCQThvaqtz]+$/);
    }
  }
});
