import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTextScale } from '../../hooks/useTextScale';
import type { TabRoutes } from '../../navigation/routes';
import { colors, durations, easing, radii, shadows, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Cities: 'city-variant-outline',
  Trips: 'map-marker-path',
  Settings: 'tune-variant',
};

const PADDING = 6;
const IDLE_WIDTH = 56;
const LABEL_WIDTH = 68;
const MAX_LABEL_SCALE = 1.5;

/** How far a tab's content must scroll to come clear of the bar. */
export const TAB_BAR_CLEARANCE = sizes.tabBar + 2 * spacing.lg;

/** A floating pill. Only the active tab shows its label, on a highlight that slides. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const activeWidth = IDLE_WIDTH + LABEL_WIDTH * Math.min(useTextScale(), MAX_LABEL_SCALE);
  const { index: activeIndex } = state;
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(activeIndex * IDLE_WIDTH, { duration: durations.tab, easing }) },
    ],
  }));
  return (
    <View role="tablist" style={[styles.bar, { bottom: Math.max(insets.bottom, spacing.lg) }]}>
      <Animated.View style={[styles.highlight, { width: activeWidth }, slide]} />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const active = index === activeIndex;
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={active}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={[styles.tab, { width: active ? activeWidth : IDLE_WIDTH }]}>
            <Icon name={ICONS[name]} color={active ? 'onAccent' : 'muted'} />
            {active && (
              <Text variant="label" color="onAccent" numberOfLines={1} maxScale={MAX_LABEL_SCALE}>
                {label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  highlight: {
    position: 'absolute',
    top: PADDING,
    bottom: PADDING,
    left: PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  tab: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
