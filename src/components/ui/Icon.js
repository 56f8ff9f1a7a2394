import Ionicons from '@expo/vector-icons/Ionicons';
import { iconSizes } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';

/** A decorative Ionicons glyph. `size` is a key of iconSizes, and `color` of a colour scheme. */
export function Icon({ name, size = 'md', color = 'text', style }) {
  const { colors } = useAppearance();
  return (
    <Ionicons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} style={style} />
  );
}
