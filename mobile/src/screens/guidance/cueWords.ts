import type { Maneuver, ManeuverKind, Place } from '@walkday/core';
import type { IconName } from '../../components/Icon';
import { t } from '../../i18n';

export const ARROWS: Record<ManeuverKind, IconName> = {
  depart: 'arrow-up',
  straight: 'arrow-up',
  slightLeft: 'arrow-top-left',
  left: 'arrow-left-top',
  sharpLeft: 'arrow-bottom-left',
  slightRight: 'arrow-top-right',
  right: 'arrow-right-top',
  sharpRight: 'arrow-bottom-right',
  uTurn: 'arrow-u-down-left',
  arrive: 'map-marker',
};

const POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export const compassPoint = (bearing: number): string =>
  t(`guidance.compass.points.${POINTS[Math.round(bearing / 45) % POINTS.length]!}`);

export function turnWords({ kind, street, instruction }: Maneuver, place: Place): string {
  if (kind === 'arrive') {
    return t('guidance.turn.arriveAt', { place: place.title });
  }
  const turn = t(`guidance.turn.${kind}`);
  // For a way with no name, only the router's sentence says what it is: steps, a crossing, a path.
  return street
    ? t('guidance.turn.onto', { turn, street })
    : instruction.replace(/\.$/, '') || turn;
}
