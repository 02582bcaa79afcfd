import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export interface SheetDialogHandle {
  setLeaving: (isLeaving: boolean) => void;
}

interface SheetDialogProps {
  ref: Ref<SheetDialogHandle>;
  title: string;
  /** VoiceOver's gesture for going back. */
  onEscape: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A sheet slides out after its owner has unmounted, when a second tap must not act a second time. */
export function SheetDialog({ ref, title, onEscape, style, children }: SheetDialogProps) {
  const [isLeaving, setLeaving] = useState(false);
  useImperativeHandle(ref, () => ({ setLeaving }), []);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={isLeaving}
      onAccessibilityEscape={onEscape}
      style={[style, isLeaving && styles.leaving]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ leaving: { pointerEvents: 'box-only' } });
