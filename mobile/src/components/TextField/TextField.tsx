import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import { colors, fonts, radii, sizes, spacing } from '../../theme';
import { scaleText, Text } from '../Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Inside a Sheet, pass `SheetTextInput`, which lifts the sheet above the keyboard. */
  Input?: ComponentType<TextInputProps>;
  /** Controls at the input's right. */
  beside?: ReactNode;
}

export function TextField({
  label,
  error,
  Input = TextInput,
  beside,
  style,
  ...props
}: TextFieldProps) {
  const scale = useTextScale();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={styles.row}>
        <Input
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.muted}
          style={scaleText([styles.input, error !== undefined && styles.invalid, style], scale)}
          {...props}
        />
        {beside}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="detail" color="accent">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.ink,
    fontFamily: fonts.body,
    fontSize: 17,
  },
  invalid: { borderColor: colors.accent },
});
