export * from './directions';
export * from './fix';
export { followFix, reachStop, type Step, type Walk } from './followFix';
export { afterAbsence, continueWalking, NEW_GUIDE, takeReroute, type Guide } from './guide';
export * from './progress';
export * from './unrouted';
