import type { City } from '@walkday/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../theme';
import { CityPicture } from './CityPicture';
import { useOpenCity } from './useOpenCity';

export const CityTile = memo(function CityTileView({ city }: { city: City }) {
  const { t } = useTranslation();
  const { name, country } = city;
  return (
    <Touchable
      aria-label={t('cities.cityLabel', { name, country })}
      onPress={useOpenCity(city)}
      style={styles.tile}>
      <CityPicture city={city} style={styles.picture} />
      <Text variant="name" maxScale={1.4}>
        {name}
      </Text>
      <Text variant="caption" color="muted">
        {country}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, paddingBottom: spacing.xs },
  picture: { aspectRatio: 1, marginBottom: spacing.sm, borderRadius: radii.card },
});
