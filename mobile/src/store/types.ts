import type {
  ListenerMiddlewareInstance,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { LocalBilling } from './entitlement/LocalBilling';
import type { RecordStorage } from './persistence/RecordStorage';
import type { RootState } from './rootReducer';

export type { RootState };

/** What thunks and listeners get besides the state. */
export interface Services {
  storage: RecordStorage;
  billing: LocalBilling;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export type Listen = ListenerMiddlewareInstance<RootState, AppDispatch, Services>['startListening'];
