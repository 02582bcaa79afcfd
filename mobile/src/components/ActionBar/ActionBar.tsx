import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Pinned buttons, side by side while their labels fit. The last is the main one, and the widest. */
export function ActionBar({ children }: { children: ReactNode }) {
  const buttons = Children.toArray(isFragment(children) ? children.props.children : children);
  return (
    <View style={styles.bar}>
      {buttons.map((button, index) => (
        <View key={index} style={index === buttons.length - 1 ? styles.main : styles.other}>
          {button}
        </View>
      ))}
    </View>
  );
}

const isFragment = (node: ReactNode): node is ReactElement<{ children: ReactNode }> =>
  isValidElement(node) && node.type === Fragment;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  other: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 4, maxWidth: '100%' },
});
