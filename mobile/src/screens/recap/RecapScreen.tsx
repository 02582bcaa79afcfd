import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectTrip } from '../../store/trips/tripsSlice';
import { TripRecap } from './TripRecap';

export function RecapScreen({ route }: ScreenProps<'Recap'>) {
  const { t } = useTranslation();
  const trip = useAppSelector(state => selectTrip(state, route.params.tripId));
  return trip ? (
    <TripRecap key={trip.id} trip={trip} />
  ) : (
    <Screen header={<Header title={t('recap.title')} />}>
      <EmptyState icon="image-off-outline" title={t('recap.gone')} />
    </Screen>
  );
}
