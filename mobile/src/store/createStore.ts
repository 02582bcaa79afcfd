import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { t } from '../i18n';
import { receiptIssued } from './entitlement/entitlementSlice';
import { LocalBilling } from './entitlement/LocalBilling';
import { notifyError } from './notify';
import { RecordStorage } from './persistence/RecordStorage';
import { selectStoredRecords } from './persistence/selectStoredRecords';
import { REACTIONS } from './reactions';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, Services } from './types';

export function createStore() {
  const storage = new RecordStorage({
    onUnreadable: count => notifyError(t('common.storage.setAside', { count })),
    onWriteFailed: () => notifyError(t('common.storage.writeFailed')),
  });
  const billing: LocalBilling = new LocalBilling({
    read: () => store.getState().entitlement,
    keepReceipt: receipt => void store.dispatch(receiptIssued(receipt)),
  });
  const services: Services = { storage, billing };

  const listener = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
    onError: () => notifyError(t('common.unexpected')),
  });
  REACTIONS.forEach(react => react(listener.startListening));

  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks walk every deck on every swipe of a development build.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listener.middleware),
  });

  let stored = selectStoredRecords(store.getState());
  store.subscribe(() => {
    const current = selectStoredRecords(store.getState());
    storage.writeChanges(stored, current);
    stored = current;
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
