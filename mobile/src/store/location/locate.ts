import type { Fix } from '@walkday/core';
import {
  askLocationAccess,
  checkLocationAccess,
  takeFix,
  type FixResult,
} from '../../device/location';
import type { AppThunk } from '../types';
import { accessChecked, fixArrived, fixFailed } from './locationSlice';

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
  async dispatch => {
    if (!(await dispatch(obtainAccess({ ask })))) {
      return null;
    }
    const result = await takeFix(ask);
    dispatch(fixReported(result));
    return result.fix ?? null;
  };
