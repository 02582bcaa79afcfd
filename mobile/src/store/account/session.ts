import { sessionSchema, type Credentials, type Session } from '@walkday/core';
import { deleteOwnAccount, fetchOwnAccount, openSession, type SignInMode } from '../../api/auth';
import { setBearerToken, type ApiFailure } from '../../api/client';
import { sessionVault } from '../../device/sessionVault';
import { t } from '../../i18n';
import { notify, notifyError } from '../notify';
import type { AppThunk } from '../types';
import { accountChanged } from './accountSlice';

const adoptSession =
  ({ token, user }: Session): AppThunk =>
  dispatch => {
    setBearerToken(token);
    dispatch(accountChanged({ mode: 'signedIn', user }));
  };

/** Checks the kept session, if there is one. A traveller who never signed in hears nothing. */
export const resumeSession = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const secret = await sessionVault.read();
  if (secret === null) {
    return;
  }
  const session = sessionSchema.parse(JSON.parse(secret));
  dispatch(adoptSession(session));
  const checked = getState().account;
  const { error } = await fetchOwnAccount();
  if (error && getState().account === checked) {
    setBearerToken(null);
    dispatch(accountChanged({ mode: 'local', user: session.user }));
    const refused = error.kind === 'refused' && error.status === 401;
    notify(t(refused ? 'settings.account.sessionEnded' : 'settings.account.unreachable'));
  }
};

/** Gives the failure, if there is one, for the form to explain. */
export const signIn =
  (mode: SignInMode, credentials: Credentials): AppThunk<Promise<ApiFailure | undefined>> =>
  async dispatch => {
    const { data: session, error } = await openSession(mode, credentials);
    if (session) {
      await sessionVault.write(JSON.stringify(session));
      dispatch(adoptSession(session));
    }
    return error;
  };

export const signOut = (): AppThunk<Promise<void>> => async dispatch => {
  await sessionVault.clear();
  setBearerToken(null);
  dispatch(accountChanged({ mode: 'guest' }));
};

export const deleteAccount = (): AppThunk<Promise<void>> => async dispatch => {
  const { error } = await deleteOwnAccount();
  if (error) {
    notifyError(t('settings.account.deleteFailed'));
    return;
  }
  await dispatch(signOut());
  notify(t('settings.account.deleted'));
};
