import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { keyValueStore } from '../../device/keyValueStore';
import { createStore } from '../../store/createStore';

test('storage that will not open shows the recovery screen, which tries again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  await renderApp({ store: createStore() });
  fireEvent.press(await screen.findByRole('button', { name: 'Back to the start' }));
  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
});
