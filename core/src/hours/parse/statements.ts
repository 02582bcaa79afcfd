import type { Clause } from './clauses';
import { inSeasons } from './dates';
import { certain, EVERY_DAY, type Days, type Season, type Statement } from './model';

const isOpen = ({ effect }: Clause) => effect.kind === 'open';
const isSeasonal = ({ seasons }: Clause) => seasons.length > 0;

/** The seasons of each clause of hours, where "Apr-Oct: M-F 9-5, Sa 10-4" names one for two. */
function seasonsOfHours(all: Clause[]): Map<Clause, Season[]> {
  const clauses = all.filter(isOpen);
  const seasonal = clauses.filter(isSeasonal);
  const allTrail = seasonal.length > 1 && seasonal.every(({ seasonTrails }) => seasonTrails);
  const ordered = allTrail ? [...clauses].reverse() : clauses;
  const seasons = new Map<Clause, Season[]>();
  let heading: Clause | undefined;
  for (const clause of ordered) {
    if (isSeasonal(clause)) {
      heading = clause;
      const onlyLast = !allTrail && clause.seasonTrails && clause.after === 'comma' && clause.days;
      certain(!onlyLast || clause === clauses[0], 'the season may be for all of the hours');
    } else if (heading) {
      const first = ordered[0] as Clause;
      const heads = isSeasonal(first) && (allTrail || !heading.seasonTrails);
      certain(heads, 'the season may or may not hold for the hours after it');
    }
    seasons.set(clause, heading?.seasons ?? []);
  }
  return seasons;
}

const overlap = (a: Season[], b: Season[]) =>
  [...a, ...b].some(({ from }) => inSeasons(a, from) && inSeasons(b, from));

/** Gives each clause the days and seasons that it leaves unsaid. */
export function readStatements(clauses: Clause[]): Statement[] {
  const seasonsOf = seasonsOfHours(clauses);
  const statements: Statement[] = [];
  clauses.forEach((clause, index) => {
    const { effect } = clause;
    const hours = statements.filter(({ kind }) => kind === 'open');
    const latest = hours.at(-1);
    if (effect.kind === 'open') {
      const daysSoFar = hours.reduce<Days>((days, one) => days | one.days, 0);
      const days = clause.days ?? (daysSoFar || EVERY_DAY);
      statements.push({ ...effect, days, seasons: seasonsOf.get(clause) ?? [] });
      return;
    }
    if (effect.kind === 'closesAt' && isSeasonal(clause)) {
      // "Apr-Sep 10-6, Oct closes at 5" opens October too.
      if (!hours.some(one => overlap(one.seasons, clause.seasons))) {
        const carried = hours.filter(one => one.seasons === latest?.seasons);
        statements.push(...carried.map(one => ({ ...one, seasons: clause.seasons })));
      }
    }
    // A note between two sets of hours is about the first. One at the end is about them all,
    // unless it runs on from a season whose neighbours name their own days.
    const between = clauses.slice(index).some(isOpen);
    const namesDays = clauses.some(
      one => isOpen(one) && one.days !== undefined && seasonsOf.get(one) !== latest?.seasons,
    );
    const closedBefore = statements.some(one => one.kind === 'closed' && one.days !== 0);
    const runsOn = clause.after !== 'stop' && (namesDays || closedBefore);
    const isLocal = between || (runsOn && !effect.kind.startsWith('lastEntry'));
    const forLatestDays = between && (effect.kind === 'lastEntryAt' || effect.kind === 'break');
    statements.push({
      ...effect,
      days: clause.days ?? (forLatestDays && latest ? latest.days : EVERY_DAY),
      seasons: isLocal && !isSeasonal(clause) ? (latest?.seasons ?? []) : clause.seasons,
    });
  });
  return statements;
}
