import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/ui/Touchable';
import { alphaSuffixes, radii, sizes, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';

/** A small surface, tinted if it has a `tint` (a key of a colour scheme). A press handler makes it a control. */
export function Tile({ tint, style, ...tileProps }) {
  const { colors } = useAppearance();
  const tileStyle = [
    styles.tile,
    tint
      ? { backgroundColor: colors[tint] + alphaSuffixes.tint, borderColor: colors[tint] }
      : { backgroundColor: colors.surface, borderColor: colors.outline },
    style,
  ];
  if (!tileProps.onPress && !tileProps.onPressIn)
    return <View accessible style={tileStyle} {...tileProps} />;
  return (
    <Touchable accessibilityLabel={tileProps.accessibilityLabel} style={tileStyle} {...tileProps} />
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderRadius: radii.button,
    borderWidth: sizes.outline,
  },
});

/** The style of a Row whose tiles wrap. */
export const WRAPPING = { flexWrap: 'wrap' };
