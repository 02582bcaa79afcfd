import { MINUTE_MS, type Fix } from '@walkday/core';
import {
  askLocationAccess,
  checkLocationAccess,
  takeFix,
  type FixResult,
} from '../../device/location';
import type { AppThunk } from '../types';
import { accessChecked, fixArrived, fixExpired, fixFailed, selectLastFix } from './locationSlice';

/** After this long, the last fix no longer stands in for one that can't be had. */
const FIX_LIFE_MS = 10 * MINUTE_MS;

interface Prompting {
  /** Only this may show the system's prompt. */
  ask: boolean;
}

/** Resolves to whether the app may read the position. */
export const obtainAccess =
  ({ ask }: Prompting): AppThunk<Promise<boolean>> =>
  async dispatch => {
    const access = await (ask ? askLocationAccess() : checkLocationAccess());
    dispatch(accessChecked(access));
    return access === 'granted';
  };

export const fixReported = ({ fix, failure }: FixResult) =>
  fix ? fixArrived(fix) : fixFailed(failure);

/** Takes one fix. Resolves to null without permission or a signal; `selectLocationAccess` says which. */
export const locate =
  ({ ask }: Prompting): AppThunk<Promise<Fix | null>> =>
  async (dispatch, getState) => {
    const last = selectLastFix(getState());
    if (last && Date.now() - last.at > FIX_LIFE_MS) {
      dispatch(fixExpired());
    }
    if (!(await dispatch(obtainAccess({ ask })))) {
      return null;
    }
    const result = await takeFix(ask);
    dispatch(fixReported(result));
    return result.fix ?? null;
  };
