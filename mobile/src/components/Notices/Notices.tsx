import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { NoticeAction } from '../../store/notify';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function Notice({
  type,
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: NoticeAction }>) {
  if (!isVisible) {
    return null;
  }
  return (
    <View testID="notice" style={[styles.notice, type === 'error' && styles.error]}>
      {type === 'error' && <Icon name="alert-circle-outline" color="onAccent" />}
      <Text variant="detail" color="onAccent" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}>
          <Text variant="label" color="accentSoft">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const renderNotice: ToastConfig[string] = params => <Notice {...params} />;
const CONFIG: ToastConfig = { info: renderNotice, error: renderNotice, success: renderNotice };

/** Clears the pinned buttons and the tab bar, and leaves the header's controls free. */
const CLEARANCE = 92;

/** Where `notify` and `notifyError` appear. */
export function Notices() {
  const insets = useSafeAreaInsets();
  return <Toast config={CONFIG} position="bottom" bottomOffset={insets.bottom + CLEARANCE} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.ink,
    ...shadows.floating,
  },
  error: { backgroundColor: colors.accentDeep },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center', paddingLeft: spacing.sm },
});
