import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useReducer, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

// A screen reader must not wander from a sheet into the screen behind it. Android needs the screen
// hidden; iOS needs the mark on a view that lies beside the screen, which the dialog itself doesn't.

const CountContext = createContext<(change: number) => void>(() => undefined);
const IsOpenContext = createContext(false);

/** Shows sheets over `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheets, count] = useReducer((open: number, change: number) => open + change, 0);
  const isHidden = Platform.OS === 'android' && openSheets > 0;
  return (
    <CountContext value={count}>
      <IsOpenContext value={openSheets > 0}>
        <BottomSheetModalProvider>
          <View
            collapsable={false}
            importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
            style={styles.screens}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </IsOpenContext>
    </CountContext>
  );
}

export const useIsSheetOpen = (): boolean => useContext(IsOpenContext);

export function useCountAsOpen(): void {
  const count = useContext(CountContext);
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, [count]);
}

export const SheetLayer = ({ children }: { children?: ReactNode }) => (
  <View accessibilityViewIsModal style={styles.layer}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  screens: { flex: 1 },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
