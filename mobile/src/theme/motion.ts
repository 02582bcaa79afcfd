import { Easing } from 'react-native-reanimated';

// Reanimated skips these animations by itself when the system asks for reduced motion.

export const durations = {
  quick: 120,
  base: 160,
  slow: 220,
  tab: 280,
  drawer: 400,
  camera: 600,
} as const;

export const easing = Easing.bezier(0.16, 1, 0.3, 1);

export const spring = { damping: 22, stiffness: 180, mass: 1 } as const;

export const PRESSED_SCALE = 0.98;
