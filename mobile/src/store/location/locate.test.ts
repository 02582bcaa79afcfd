import { launchStore } from '../../../test/renderApp';
import { locate } from './locate';
import { fixArrived, selectLastFix } from './locationSlice';

test.each([
  { minutesAgo: 2, isKept: true },
  { minutesAgo: 180, isKept: false },
])('with no signal, a fix from $minutesAgo minutes ago is kept: $isKept', async known => {
  const store = await launchStore();
  const fix = { lat: 41.9, lon: 12.48, accuracy: 8, at: Date.now() - known.minutesAgo * 60_000 };
  store.dispatch(fixArrived(fix));
  await store.dispatch(locate({ ask: false }));
  expect(selectLastFix(store.getState())).toEqual(known.isKept ? fix : null);
});
