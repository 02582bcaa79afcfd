import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { NoticeAction } from '../../store/notify';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** How far a notice stands above its usual place. */
const LiftContext = createContext(0);
const CoveredContext = createContext<(height: number | null) => void>(() => undefined);

function Notice({
  type,
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: NoticeAction }>) {
  const marginBottom = useContext(LiftContext);
  if (!isVisible) {
    return null;
  }
  return (
    <View
      testID="notice"
      style={[styles.notice, type === 'error' && styles.error, { marginBottom }]}>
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
export function Notices({ children }: { children: ReactNode }) {
  const usualOffset = useSafeAreaInsets().bottom + CLEARANCE;
  const [covered, setCovered] = useState<number | null>(null);
  return (
    <>
      <CoveredContext value={setCovered}>{children}</CoveredContext>
      {/* Not through the offset, which the library fixes at the moment that a notice is shown. */}
      <LiftContext value={Math.max(0, (covered ?? 0) - usualOffset)}>
        <Toast config={CONFIG} position="bottom" bottomOffset={usualOffset} />
      </LiftContext>
    </>
  );
}

/** Keeps notices off the bottom `height` points of the screen. Pass null while it is not in front. */
export function useNoticesAbove(height: number | null): void {
  const setCovered = useContext(CoveredContext);
  useEffect(() => {
    if (height === null) {
      return;
    }
    setCovered(height);
    return () => setCovered(null);
  }, [height, setCovered]);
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
