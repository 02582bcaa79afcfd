import { createAction, createReducer } from '@reduxjs/toolkit';
import type { StoredRecords } from './persistence/collections';

/** Each slice takes its own records from this. */
export const storedRecordsLoaded = createAction<StoredRecords>('lifecycle/storedRecordsLoaded');

/** Returns every slice to its first state. */
export const localDataDeleted = createAction('lifecycle/localDataDeleted');

/** True from the moment that stored data is in the state, or known to be gone. */
export const launchedReducer = createReducer(false, builder =>
  builder.addCase(storedRecordsLoaded, () => true).addCase(localDataDeleted, () => true),
);
