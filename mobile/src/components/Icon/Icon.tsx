import Glyph, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { colors, type ColorName } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'ink' }: IconProps) {
  return <Glyph aria-hidden name={name} size={size} color={colors[color]} />;
}
