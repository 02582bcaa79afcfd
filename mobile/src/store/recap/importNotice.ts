import { MAX_RECAP_PHOTOS } from '@walkday/core';
import { t } from '../../i18n';
import { notify, notifyError } from '../notify';

export interface ImportTally {
  added: number;
  repeated: number;
  otherDay: number;
  overLimit: number;
  /** The names of the files. */
  unreadable: string[];
  outOfSpace: boolean;
  timesWithheld: boolean;
}

const MOST_NAMED = 3;

function namesOf(files: readonly string[]): string {
  const names = files.slice(0, MOST_NAMED).join(', ');
  const count = files.length - MOST_NAMED;
  return count > 0 ? t('recap.adding.andMore', { names, count }) : names;
}

/** One message for all that became of a pick. */
export function reportImport(tally: ImportTally): void {
  const { added, repeated, otherDay, overLimit, unreadable, outOfSpace, timesWithheld } = tally;
  const news = [
    added > 0 && t('recap.adding.added', { count: added }),
    repeated > 0 && t('recap.adding.repeated', { count: repeated }),
    otherDay > 0 && t('recap.adding.otherDay', { count: otherDay }),
    timesWithheld && t('recap.adding.timesWithheld'),
  ].filter(Boolean);
  const problems = [
    unreadable.length > 0 && t('recap.adding.unreadable', { names: namesOf(unreadable) }),
    overLimit > 0 && t('recap.adding.overLimit', { count: overLimit, most: MAX_RECAP_PHOTOS }),
    outOfSpace && t('recap.adding.noSpace'),
  ].filter(Boolean);
  const message = [...news, ...problems].join(' ');
  if (message) {
    (problems.length > 0 ? notifyError : notify)(message);
  }
}

export const reasonOf = (failure: unknown): string =>
  (failure instanceof Error ? failure.message : String(failure)).replace(/\.$/, '');
