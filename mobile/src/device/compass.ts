import { NativeModules } from 'react-native';

const SMALLEST_TURN_DEGREES = 3;

interface Compass {
  start(degrees: number, listener: (reading: { heading: number }) => void): Promise<unknown>;
  stop(): Promise<void>;
}

/**
 * Reports degrees clockwise from magnetic north, or null when the phone can't tell. Returns the way
 * to stop.
 */
export function watchHeading(listener: (degrees: number | null) => void): () => void {
  if (!NativeModules.CompassHeading) {
    return () => undefined;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import when unlinked
  const compass = (require('react-native-compass-heading') as { default: Compass }).default;
  const withoutCompass = () => listener(null);
  compass.start(SMALLEST_TURN_DEGREES, ({ heading }) => listener(heading)).catch(withoutCompass);
  return () => void compass.stop().catch(withoutCompass);
}
