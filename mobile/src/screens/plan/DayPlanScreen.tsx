import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dismissNotice } from '../../store/notify';
import { planClosed } from '../../store/planning/planningSlice';
import { selectTrip } from '../../store/trips/tripsSlice';
import { DayPlan } from './DayPlan';

export function DayPlanScreen({ route, navigation }: ScreenProps<'DayPlan'>) {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const trip = useAppSelector(state => selectTrip(state, tripId));
  useEffect(() => () => void dispatch(planClosed(tripId)), [dispatch, tripId]);
  useEffect(() => navigation.addListener('beforeRemove', dismissNotice), [navigation]);

  return trip ? (
    <DayPlan key={tripId} trip={trip} />
  ) : (
    <Screen scroll header={<Header title={t('plan.title')} />}>
      <EmptyState icon="map-marker-off" title={t('plan.gone.title')} body={t('plan.gone.body')} />
    </Screen>
  );
}
