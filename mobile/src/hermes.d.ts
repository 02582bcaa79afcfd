// React Native provides it, but its types don't declare it.
declare const performance: { now(): number };
