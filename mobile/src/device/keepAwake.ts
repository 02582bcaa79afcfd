import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

/** Keeps the screen on. Returns the way to let it sleep again. */
export function keepAwake(): () => void {
  activateKeepAwake();
  return deactivateKeepAwake;
}
