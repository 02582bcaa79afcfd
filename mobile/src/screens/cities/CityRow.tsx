import type { City } from '@walkday/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing } from '../../theme';
import { CityPicture } from './CityPicture';
import { useOpenCity } from './useOpenCity';

export function CityRow({ city }: { city: City }) {
  const { t } = useTranslation();
  const { name, country, localName, region } = city;
  const label = t('cities.cityLabel', { name, country });
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={region}
      onPress={useOpenCity(city)}
      style={styles.row}>
      <CityPicture city={city} style={styles.picture} />
      <View style={styles.texts}>
        <Text variant="name">{label}</Text>
        {localName !== '' && localName !== name && (
          <Text variant="localName" color="muted">
            {localName}
          </Text>
        )}
        {region ? (
          <Text variant="caption" color="muted">
            {region}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.md },
  texts: { flexShrink: 1, alignItems: 'flex-start' },
});
