import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface EmptyStateProps {
  /** Without an icon it shows that something is loading. */
  icon?: IconName;
  title: string;
  body?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        {icon ? (
          <Icon name={icon} size={34} color="accent" />
        ) : (
          <ActivityIndicator aria-label={title} color={colors.accent} />
        )}
      </View>
      <Text role="heading" variant="heading" style={styles.centred}>
        {title}
      </Text>
      {body !== undefined && (
        <Text color="muted" style={styles.centred}>
          {body}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  badge: {
    width: 76,
    height: 76,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.sunken,
  },
  centred: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});
