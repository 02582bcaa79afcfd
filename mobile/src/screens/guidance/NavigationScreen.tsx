import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { endDay, startWalk } from '../../store/guidance/walkThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dismissNotice } from '../../store/notify';
import { selectTrip } from '../../store/trips/tripsSlice';
import { GuidedWalk } from './GuidedWalk';

export function NavigationScreen({ navigation, route }: ScreenProps<'Navigation'>) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const dispatch = useAppDispatch();
  const trip = useAppSelector(state => selectTrip(state, tripId));
  // Replacing this screen keeps Back on the recap from leading to guidance again.
  const openRecap = () => navigation.replace('Recap', { tripId });

  if (trip?.state === 'active') {
    return (
      <GuidedWalk
        trip={trip}
        onOpenPlan={() => navigation.popTo('DayPlan', { tripId })}
        onEndDay={() => {
          dismissNotice();
          dispatch(endDay(tripId));
          openRecap();
        }}
      />
    );
  }
  return (
    <Screen header={<Header title={t('guidance.title')} />}>
      {!trip ? (
        <EmptyState icon="map-marker-off-outline" title={t('guidance.notUnderWay.gone')} />
      ) : trip.state === 'completed' ? (
        <EmptyState icon="flag-checkered" title={t('guidance.notUnderWay.completed')}>
          <Button label={t('guidance.notUnderWay.recap')} onPress={openRecap} />
        </EmptyState>
      ) : (
        <EmptyState icon="walk" title={t('guidance.notUnderWay.waiting')}>
          <Button
            label={t('guidance.notUnderWay.go')}
            onPress={() => dispatch(startWalk(tripId))}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
