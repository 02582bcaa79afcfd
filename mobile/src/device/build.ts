import { Platform } from 'react-native';
import { backendUrl } from '../../app.json';

// The Android emulator is a machine of its own, and knows its host by this address.
const DEVELOPERS_BACKEND = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3001`;

/** Null in a release that was given no backend, which lives on its bundled cities. */
export const BACKEND_URL: string | null = __DEV__
  ? backendUrl.debug || DEVELOPERS_BACKEND
  : backendUrl.release || null;

export const HAS_TEST_SWITCHES: boolean = __DEV__;
