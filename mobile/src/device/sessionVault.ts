import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'walkday.session';

/** One secret, in the system's keychain. It never leaves this phone, even in a backup. */
export const sessionVault = {
  async read(): Promise<string | null> {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret: string): Promise<void> {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('session', secret, { service, accessible }))) {
      throw new Error('The keychain refused the session');
    }
  },
  async clear(): Promise<void> {
    await resetGenericPassword({ service });
  },
};
