import type { Search } from '../search';
import { firstTour } from './firstTour';
import type { Problem } from './problem';
import type { Schedule } from './timeOrder';

export function* solve(problem: Problem): Search<Schedule> {
  return yield* firstTour(problem);
}
