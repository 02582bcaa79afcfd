import { Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

/** A short tick, for a gesture that has just taken effect. */
export const tick = (): void => trigger('impactLight');

/** Strong enough to feel in a pocket. */
export const buzz = (): void => Vibration.vibrate([0, 250, 120, 250]);
