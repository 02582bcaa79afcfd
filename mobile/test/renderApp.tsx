import { act, render } from '@testing-library/react-native';
import { App } from '../src/App';
import { createStore, type AppStore } from '../src/store/createStore';
import { launch } from '../src/store/launch';

/** A store that has read what is on the device, as after a restart. */
export async function launchStore() {
  const store = createStore();
  await store.dispatch(launch());
  return store;
}

/** Settles once the store's changes are on the device. */
export const flushStorage = (store: AppStore) =>
  store.dispatch((_dispatch, _getState, { storage }) => storage.flush());

/** Renders the whole app inside its real providers, on `route` if one is given. */
export async function renderApp({
  store,
  route,
}: { store?: AppStore; route?: { name: string; params?: object } } = {}) {
  const launched = store ?? (await launchStore());
  render(<App store={launched} initialState={route && { routes: [{ name: 'Tabs' }, route] }} />);
  await act(async () => undefined);
  return launched;
}
