import type { RecapStop } from '@walkday/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../theme';

const PIN = 26;
/** From the list's edge to a stop's name. */
export const STOP_INDENT = PIN + spacing.md;

interface StopEntryProps {
  stop: RecapStop;
  isLast: boolean;
  onTick: (wasThere: boolean) => void;
  /** Its pictures. */
  children: ReactNode;
}

export function StopEntry({ stop, isLast, onTick, children }: StopEntryProps) {
  const { t } = useTranslation();
  const { place, number, clock: time, timeIsPlanned } = stop;
  const wasThere = number !== null;
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.pin, wasThere && styles.visited]}>
          {wasThere ? (
            <Text variant="caption" color="onAccent" maxScale={1} style={styles.number}>
              {number}
            </Text>
          ) : (
            <View style={styles.dot} />
          )}
        </View>
        {!isLast && <View style={styles.thread} />}
      </View>
      <View style={styles.body}>
        <View style={styles.head}>
          <View style={styles.names}>
            <Text variant="name" color={wasThere ? 'ink' : 'muted'}>
              {place.title}
            </Text>
            {place.localName !== '' && place.localName !== place.title && (
              <Text variant="localName" color="muted" style={styles.start}>
                {place.localName}
              </Text>
            )}
            {wasThere && (
              <Text variant="detail" color="muted">
                {t(timeIsPlanned ? 'recap.day.planned' : 'recap.day.arrived', { time })}
              </Text>
            )}
          </View>
          {timeIsPlanned && (
            <Touchable
              role="checkbox"
              aria-checked={wasThere}
              aria-label={t('recap.day.wasHereAt', { place: place.title })}
              onPress={() => onTick(!wasThere)}
              style={styles.tick}>
              <Icon name={wasThere ? 'checkbox-marked' : 'checkbox-blank-outline'} color="accent" />
              <Text variant="label">{t('recap.day.wasHere')}</Text>
            </Touchable>
          )}
        </View>
        {wasThere && children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { width: PIN, alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  pin: {
    width: PIN,
    height: PIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  visited: { backgroundColor: colors.accent },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.outline },
  number: { fontWeight: '600' },
  thread: { flex: 1, width: 2, backgroundColor: colors.hairline },
  body: { flex: 1, gap: spacing.sm, paddingBottom: spacing.lg },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingTop: 2 },
  start: { textAlign: 'left' },
  tick: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: -9 },
});
