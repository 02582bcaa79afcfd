import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface SettingRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Without it, the row only informs. */
  onPress?: () => void;
  /** Where a press leads, if anywhere. */
  leadsTo?: 'screen' | 'web';
  destructive?: boolean;
}

export function SettingRow({
  title,
  detail,
  icon,
  onPress,
  leadsTo,
  destructive,
}: SettingRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? 'accent' : 'muted'} />}
      <View style={styles.texts}>
        <Text variant="strong" color={destructive ? 'accent' : 'ink'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {leadsTo && (
        <Icon name={leadsTo === 'web' ? 'open-in-new' : 'chevron-right'} size={20} color="muted" />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      role={leadsTo === 'web' ? 'link' : 'button'}
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: 2 },
});
