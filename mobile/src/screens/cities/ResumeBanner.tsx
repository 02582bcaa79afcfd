import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import { selectTripUnderWay } from '../../store/trips/tripLists';
import { colors, radii, spacing } from '../../theme';

export function ResumeBanner() {
  const { t } = useTranslation(undefined, { keyPrefix: 'cities' });
  const navigation = useNavigation();
  const trip = useAppSelector(selectTripUnderWay);
  if (!trip) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('resumeLabel', { name: trip.name })}
      onPress={() => navigation.navigate('Navigation', { tripId: trip.id })}
      style={styles.banner}>
      <Icon name="navigation-variant" color="sun" />
      <View style={styles.texts}>
        <Text variant="eyebrow" color="accentSoft">
          {t('underWay')}
        </Text>
        <Text variant="name" color="onAccent" numberOfLines={2}>
          {trip.name}
        </Text>
      </View>
      <Text variant="label" color="onAccent" maxScale={1.3}>
        {t('resume')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
  },
  texts: { flex: 1 },
});
