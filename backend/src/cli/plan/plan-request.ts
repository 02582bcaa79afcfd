import {
  clockSchema,
  latLonSchema,
  localDateSchema,
  MAX_VISIT_MINUTES,
  openingRuleSchema,
  placeSchema,
  timeZoneSchema,
} from '@walkday/core';
import { z } from 'zod';
import {
  typedClock,
  typedDate,
  typedKind,
  typedNumber,
  typedObject,
  typedText,
} from './typed-fields';

const MAX_PLACES = 5000;

const position = {
  lat: typedNumber(latLonSchema.shape.lat),
  lon: typedNumber(latLonSchema.shape.lon),
};
const clock = typedClock(clockSchema);

const rule = typedObject({
  weekday: typedNumber(openingRuleSchema.shape.weekday),
  open: clock,
  close: clock,
  lastEntry: clock.optional(),
  season: openingRuleSchema.shape.season,
});

const place = typedObject({
  ...position,
  id: z.union([placeSchema.shape.id, z.int()], 'must be some text').transform(String),
  kind: typedKind(placeSchema.shape.kind),
  rank: typedNumber(placeSchema.shape.rank.unwrap()).default(1),
  hours: z.array(rule).default([]),
  closedUntilFurtherNotice: placeSchema.shape.closedUntilFurtherNotice,
  mustSee: z.boolean().default(false),
  bookedTime: clock.optional(),
  visitMinutes: typedNumber(z.int().min(1).max(MAX_VISIT_MINUTES)).optional(),
});

const fields = typedObject({
  city: typedObject({ ...position, timezone: typedText(timeZoneSchema) }),
  date: typedDate(localDateSchema),
  startTime: clock.default('09:00'),
  start: typedObject(position).optional(),
  walkMinutes: z.array(z.array(typedNumber(z.number().min(0).max(1e6)).nullable())).optional(),
  // Counted before any place is read, so that too long a list is refused at once.
  places: z.array(z.unknown()).max(MAX_PLACES).pipe(z.array(place)),
});

export type PlanRequest = z.infer<typeof fields>;

function inconsistencyIn({ places, walkMinutes }: PlanRequest): string | null {
  const seen = new Set<string>();
  const repeated = places.find(({ id }) => seen.size === seen.add(id).size);
  if (repeated) {
    return `places: the id ${JSON.stringify(repeated.id)} is used twice`;
  }
  const size = places.length + 1;
  return walkMinutes && [walkMinutes, ...walkMinutes].some(row => row.length !== size)
    ? `walkMinutes: must be ${size} rows of ${size}, for the start and then each place`
    : null;
}

/** A checked request, or what is wrong with it in one line. */
export function readPlanRequest(json: unknown): { request: PlanRequest } | { problem: string } {
  const { data, error } = fields.safeParse(json, {
    error: issue => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (error) {
    const { path, message } = error.issues[0]!;
    return { problem: `${z.core.toDotPath(path) || 'request'}: ${message}` };
  }
  const problem = inconsistencyIn(data);
  return problem ? { problem } : { request: data };
}
