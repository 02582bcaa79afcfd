export { dayOf, instantOf, type Day } from './day';
export {
  DEFAULT_START_TIME,
  dayStartingNow,
  defaultDay,
  defaultStart,
  type PlanDay,
} from './defaults';
export { MAX_PLANNED_PLACES, planDay, type DayPlan } from './planDay';
export * from './search';
export { estimatedWalkTimes, routedWalkTimes, type WalkTime, type WalkTimes } from './walkTimes';
export * from './wishes';
