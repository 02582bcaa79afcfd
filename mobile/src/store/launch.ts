import { resumeSession } from './account/session';
import { attempt } from './attempt';
import { checkEntitlement } from './entitlement/subscription';
import { storedRecordsLoaded } from './lifecycle';
import type { AppThunk } from './types';

/** Settles once stored data is in the state. Nothing here waits on the network. */
export const launch =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { storage }) => {
    dispatch(storedRecordsLoaded(await storage.readAtLaunch()));
    attempt(dispatch(checkEntitlement()));
    attempt(dispatch(resumeSession()));
  };
