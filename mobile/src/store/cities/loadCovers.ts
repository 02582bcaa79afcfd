import { fetchCovers } from '../../api/cities';
import { followContent } from '../../api/followContent';
import type { AppThunk } from '../types';
import { coversArrived } from './citiesSlice';

/** Until covers arrive, or with no signal, the cities show their drawings. */
export const loadCovers =
  (signal: AbortSignal): AppThunk<Promise<boolean>> =>
  dispatch =>
    followContent(
      () => fetchCovers(signal),
      signal,
      ({ data }) => Object.keys(data).length > 0 && dispatch(coversArrived(data)),
    );
