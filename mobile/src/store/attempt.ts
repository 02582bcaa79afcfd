import { t } from '../i18n';
import { notifyError } from './notify';

/** For work that nothing waits on: a failure of the device, such as its keychain, becomes a toast. */
export function attempt(work: Promise<unknown>): void {
  work.catch(() => notifyError(t('common.unexpected')));
}
