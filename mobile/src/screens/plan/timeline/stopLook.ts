import type { Place, Timeline, TimelineStop, Trip } from '@walkday/core';
import { t } from '../../../i18n';
import { formatWarning } from '../../../i18n/formatWarning';
import { titleOf, visitText } from '../wording';
import type { PinTone } from './StopPin';

/** Plain values, so that a step of a drag redraws only the rows whose words change. */
export interface StopLook {
  place: Place | null;
  number: number | null;
  tone: PinTone;
  /** Empty for a stop that was passed with no time of arrival. */
  clock: string;
  details: string;
  /** One to a line. */
  warnings: string;
}

export function lookOf(row: TimelineStop, { totals, dayEnd }: Timeline, trip: Trip): StopLook {
  const { stop, place, number, arrival } = row;
  const plain = { place, number, clock: arrival.clock, warnings: '' };
  if (place && (stop.arrivedAt || trip.recap.ticked.includes(place.id))) {
    const clock = stop.arrivedAt ? arrival.clock : '';
    return { ...plain, clock, tone: 'visited', details: t('plan.timeline.visited') };
  }
  if (trip.state === 'completed' || stop.skipped) {
    const missed = t(stop.skipped ? 'plan.timeline.skipped' : 'plan.timeline.notVisited');
    return { ...plain, tone: 'missed', clock: '', details: place ? missed : visitText(row) };
  }
  return {
    ...plain,
    tone: place?.kind === 'viewpoint' && number === totals.places ? 'finale' : 'ahead',
    details: visitText(row),
    warnings: row.warnings.map(warning => formatWarning(warning, dayEnd)).join('\n'),
  };
}

export function labelOf({ place, number, clock, details, warnings }: StopLook): string {
  const title = titleOf(place);
  const name = number ? t('plan.timeline.stop', { number, title }) : title;
  return [name, clock, details, warnings].filter(Boolean).join(', ');
}
