import type { Guidance, Trip } from '@walkday/core';
import { useTranslation } from 'react-i18next';
import type { LocationAccess } from '../../device/location';
import { markArrived, walkOn } from '../../store/guidance/walkThunks';
import { useAppDispatch } from '../../store/hooks';
import { ArrivalCard } from './ArrivalCard';
import { CueCard } from './CueCard';
import { LocationPrompt } from './LocationPrompt';
import { CardButton, MessageCard } from './MessageCard';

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

  const { directions, isAsking, next } = guidance;
  if (!directions) {
    return (
      <MessageCard
        icon="crosshairs-gps"
        title={t('guidance.locating.title')}
        body={t('guidance.locating.body')}
      />
    );
  }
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
  if (directions.cue.kind === 'beeline' && directions.cue.why === 'outOfTown') {
    return (
      <MessageCard
        icon="map-marker-distance"
        title={t('guidance.outOfTown.title')}
        body={t('guidance.outOfTown.body', { city: trip.city.name })}
      />
    );
  }
  return <CueCard directions={directions} place={next.place} />;
}
