import { useNavigation } from '@react-navigation/native';
import { recapDayOf, type Trip } from '@walkday/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PlacePicture } from '../../components/PlacePicture';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLargeText } from '../../hooks/useTextScale';
import { formatDate, joinFacts } from '../../i18n';
import { colors, radii, shadows, spacing } from '../../theme';

export function TripCard({ trip, onDelete }: { trip: Trip; onDelete: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const { id: tripId, name } = trip;
  const visits = trip.stops.filter(stop => stop.placeId !== null);
  const cover = trip.places.find(place => place.id === visits[0]?.placeId);
  const { date } = trip.state === 'completed' ? recapDayOf(trip) : trip;
  const facts = joinFacts(formatDate(date), t('common.stops', { count: visits.length }));
  const state = t(`trips.state.${trip.state}`);
  return (
    <View testID="trip" style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${name}, ${facts}, ${state}`}
          onPress={() => navigation.navigate('DayPlan', { tripId })}
          style={[styles.row, styles.fill]}>
          {cover && !largeText && <PlacePicture place={cover} style={styles.picture} />}
          <View style={styles.fill}>
            <Text variant="eyebrow" color={trip.state === 'completed' ? 'open' : 'accent'}>
              {state}
            </Text>
            <Text variant="name" numberOfLines={3}>
              {name}
            </Text>
            <Text variant="detail" color="muted">
              {facts}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('trips.deleteLabel', { name })}
          onPress={onDelete}
        />
      </View>
      {trip.state === 'active' && (
        <Button
          compact
          icon="navigation-variant"
          label={t('trips.resume')}
          onPress={() => navigation.navigate('Navigation', { tripId })}
        />
      )}
      {trip.state === 'completed' && (
        <Button
          compact
          variant="soft"
          icon="image-multiple-outline"
          label={t('trips.recap')}
          onPress={() => navigation.navigate('Recap', { tripId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.low,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  picture: { width: 68, height: 68, borderRadius: radii.md },
});
