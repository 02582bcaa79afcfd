import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '@walkday/core';
import { flushStorage, launchStore, renderApp } from '../../../test/renderApp';
import { selectEntitlement } from '../../store/entitlement/entitlementSlice';
import { flipTestSwitch, subscribe } from '../../store/entitlement/subscription';

const route = { name: 'Paywall', params: { reason: 'guidance' } };
const press = name => fireEvent.press(screen.getByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

test('a failed purchase leaves the traveller free, and the next one goes through', async () => {
  const store = await launchStore();
  store.dispatch(flipTestSwitch('failNextPurchase'));
  await renderApp({ store, route });
  expect(screen.getByText('Keep the guidance going')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: /Annual/ }));
  press('Subscribe');
  await screen.findByText(/didn't go through/);
  expect(selectEntitlement(store.getState()).pro).toBe(false);

  press('Subscribe');
  await screen.findByText(/You're subscribed/);
  expect(selectEntitlement(store.getState())).toMatchObject({ pro: true, plan: 'annual' });
  expect(screen.queryByText('Keep the guidance going')).toBeNull();
});

test('a subscription that has run out is found at the next launch', async () => {
  const store = await launchStore();
  await store.dispatch(subscribe('monthly'));
  await flushStorage(store);
  expect(selectEntitlement((await launchStore()).getState()).pro).toBe(true);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 32 * DAY_MS);
  expect(selectEntitlement((await launchStore()).getState()).pro).toBe(false);
});
