import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { TAB_BAR_CLEARANCE } from '../TabBar';
import { Text } from '../Text';

/** The headline of a tab. */
export function TabHeadline({ eyebrow, title }: { eyebrow?: string; title: string }) {
  return (
    <View style={styles.headline}>
      {eyebrow !== undefined && (
        <Text variant="eyebrow" color="accent" maxScale={1.4}>
          {eyebrow}
        </Text>
      )}
      <Text role="heading" variant="display">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    gap: 2,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: TAB_BAR_CLEARANCE,
  },
});

/** For a tab's scrolling content, which must come clear of the floating bar. */
export const tabContent = styles.content;
