import { fireEvent, screen } from '@testing-library/react-native';
import { makePlace, ROME } from '../../../../core/test/fixtures';
import { fakeBackend } from '../../../test/fakeBackend';
import { launchStore, renderApp } from '../../../test/renderApp';
import { cityOpened } from '../../store/cities/citiesSlice';

const TOWN = { ...ROME, id: 'town', name: 'Town', builtIn: false };

async function openWalks() {
  const store = await launchStore();
  store.dispatch(cityOpened(TOWN));
  return renderApp({ store, route: { name: 'Walks', params: { cityId: TOWN.id } } });
}

test('a theme with two places is a walk, and each of the others says why it is not', async () => {
  const places = [
    makePlace('Arch', { cityId: TOWN.id, themes: ['history'] }),
    makePlace('Abbey', { cityId: TOWN.id, themes: ['history', 'sacred'], rank: 2 }),
  ];
  fakeBackend({ 'GET /cities/town/places': () => ({ data: places }) });
  const store = await openWalks();
  const card = await screen.findByRole('button', { name: /^History and monuments, 2 stops/ });
  expect(screen.getAllByText(/^Town has fewer than two places/)).toHaveLength(5);

  fireEvent.press(card);
  expect(await screen.findAllByTestId('plan-stop')).toHaveLength(2);
  expect(Object.values(store.getState().trips)).toMatchObject([
    { source: 'walk', theme: 'history', state: 'draft' },
  ]);
});

test('a city whose places never arrived asks for a connection', async () => {
  await openWalks();
  expect(await screen.findByText(/need a connection/)).toBeOnTheScreen();
});
