import type { CardFace, CardText } from '@walkday/core';
import { StyleSheet, type TextStyle } from 'react-native';
import { Text } from '../../../components/Text';
import { fonts } from '../../../theme';
import { boxAt } from './boxAt';

const FACES: Record<CardFace, TextStyle> = {
  headline: { fontFamily: fonts.headline },
  italic: { fontFamily: fonts.italic },
  label: { fontFamily: fonts.body, fontWeight: '600' },
  small: { fontFamily: fonts.body },
};

/** In ems. A line is drawn taller than its frame, so that no accent or tail is clipped. */
const LINE_HEIGHT = 1.8;
/**
 * In pixels. Android rounds a line's height up and its box's either way, and shrinks the text to
 * its least size when the line then doesn't fit.
 */
const ROOM_UNDER_LINE = 3;

interface CardLineProps {
  line: CardText;
  color: string;
  scale: number;
}

export function CardLine({ line, color, scale }: CardLineProps) {
  const { text, frame, face, size, align, tracking } = line;
  const height = size * LINE_HEIGHT;
  const box = {
    ...frame,
    y: frame.y + (frame.height - height) / 2,
    height: height + ROOM_UNDER_LINE,
  };
  const type: TextStyle = {
    color,
    fontSize: size * scale,
    lineHeight: height * scale,
    letterSpacing: tracking * scale,
    textAlign: align,
  };
  return (
    // Should a phone's font be wider than the layout allowed, the line shrinks and is not cut.
    <Text
      testID="card-line"
      maxScale={1}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.line, FACES[face], boxAt(box, scale), type]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { includeFontPadding: false } });
