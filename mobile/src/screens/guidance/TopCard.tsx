import type { Guidance, Trip } from '@walkday/core';
import { useTranslation } from 'react-i18next';
import type { LocationAccess } from '../../device/location';
import { markArrived, walkOn } from '../../store/guidance/walkThunks';
import { useAppDispatch } from '../../store/hooks';
import { ArrivalCard } from './ArrivalCard';
import { CueCard } from './CueCard';
import { LocationPrompt, SettingsButton } from './LocationPrompt';
import { CardButton, MessageCard } from './MessageCard';

const UNPLACED_ICONS = {
  noFix: 'crosshairs-gps',
  approximate: 'crosshairs-question',
  outOfTown: 'map-marker-distance',
} as const;

interface TopCardProps {
  trip: Trip;
  guidance: Guidance;
  access: LocationAccess | null;
  onAskForLocation: () => void;
  onUnlock: () => void;
}

/** The one thing that the walker most needs to know now. */
export function TopCard({ trip, guidance, access, onAskForLocation, onUnlock }: TopCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  if (guidance.phase === 'resting' || guidance.phase === 'finished') {
    return guidance.visited ? (
      <ArrivalCard trip={trip} visited={guidance.visited} />
    ) : (
      <MessageCard icon="flag-checkered" title={trip.name} />
    );
  }
  if (guidance.phase === 'locked') {
    return (
      <MessageCard
        icon="lock-outline"
        title={t('guidance.locked.title')}
        body={t('guidance.locked.body')}>
        <CardButton label={t('guidance.locked.action')} onPress={onUnlock} />
      </MessageCard>
    );
  }
  if (access !== null && access !== 'granted') {
    return <LocationPrompt access={access} onAsk={onAskForLocation} />;
  }

  if (guidance.phase === 'unplaced') {
    const { why } = guidance;
    return (
      <MessageCard
        icon={UNPLACED_ICONS[why]}
        title={t(`guidance.unplaced.${why}.title`)}
        body={t(`guidance.unplaced.${why}.body`, { city: trip.city.name })}>
        {why === 'approximate' && <SettingsButton variant="soft" />}
      </MessageCard>
    );
  }

  const { directions, isAsking, next } = guidance;
  if (isAsking) {
    return (
      <MessageCard
        icon="map-marker-question-outline"
        title={t('guidance.question.title')}
        body={next.place.title}>
        <CardButton
          label={t('guidance.question.yes')}
          onPress={() => dispatch(markArrived(trip.id, next.place.id))}
        />
        <CardButton
          variant="soft"
          label={t('guidance.question.no')}
          onPress={() => dispatch(walkOn(trip.id))}
        />
      </MessageCard>
    );
  }
  return <CueCard directions={directions} place={next.place} />;
}
