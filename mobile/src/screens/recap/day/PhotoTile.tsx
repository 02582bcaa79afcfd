import type { LocalDate } from '@walkday/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { Photo } from '../../../device/Photo';
import { formatDate, joinFacts } from '../../../i18n/format';
import { colors, radii, spacing } from '../../../theme';

interface PhotoTileProps {
  /** Null when its file has gone, and undefined until it is found. */
  uri: string | null | undefined;
  position: number;
  count: number;
  otherDay: LocalDate | null;
  side: number;
  onPress: () => void;
}

/** One of the traveller's photos. */
export function PhotoTile({ uri, position, count, otherDay, side, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const cover = position === 1 && t('recap.photo.cover');
  const remark =
    uri === null
      ? t('recap.photo.missing')
      : otherDay && t('recap.photo.otherDay', { date: formatDate(otherDay) });
  return (
    <Touchable
      aria-label={joinFacts(t('recap.photo.name', { position, count }), cover, remark)}
      onPress={onPress}
      style={[styles.tile, { width: side, height: side }]}>
      {uri ? <Photo uri={uri} /> : uri === null && <Icon name="image-off-outline" color="muted" />}
      {cover && (
        <View style={[styles.badge, styles.cover]}>
          <Text variant="caption" maxScale={1.3} style={styles.strong}>
            {cover}
          </Text>
        </View>
      )}
      {remark && (
        <View style={[styles.badge, styles.remark]}>
          <Text variant="caption" color="accentDeep" maxScale={1.3} style={styles.strong}>
            {remark}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.sunken,
  },
  badge: { position: 'absolute', paddingVertical: 2, paddingHorizontal: 7 },
  cover: {
    top: spacing.xs,
    left: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  remark: { left: 0, right: 0, bottom: 0, backgroundColor: colors.accentSoft },
  strong: { fontWeight: '600', textAlign: 'center' },
});
