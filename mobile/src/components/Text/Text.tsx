import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
  type StyleProp,
} from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import { colors, typography, type ColorName, type TextVariant } from '../../theme';

/** Headlines are large already, so they grow less than body text, as the system's own do. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.4, heading: 1.5 };
const DEFAULT_MAX_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** The most that the traveller's text size may enlarge it; 1 for text that is part of a picture. */
  maxScale?: number;
}

export function scaleText(style: StyleProp<TextStyle>, scale: number): StyleProp<TextStyle> {
  if (scale === 1) {
    return style;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}

/** All text. It applies the system's text size itself, so layouts can read the same figure. */
export function Text({ variant = 'body', color = 'ink', maxScale, style, ...props }: TextProps) {
  const scale = Math.min(useTextScale(), maxScale ?? MAX_SCALE[variant] ?? DEFAULT_MAX_SCALE);
  return (
    <NativeText
      allowFontScaling={false}
      style={scaleText([variants[variant], { color: colors[color] }, style], scale)}
      {...props}
    />
  );
}

const variants = StyleSheet.create(typography);
