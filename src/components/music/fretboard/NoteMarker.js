import { StyleSheet, View } from 'react-native';
import { alphaSuffixes, radii, sizes } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

const DOT_DIAMETER = 34;
const BADGE_DIAMETER = 16;
const SMALL_LINE_HEIGHT = 12;
const MAX_LARGE_LABEL_LENGTH = 2;
const TONES = {
  note: { fill: 'accentFill', text: 'onAccent' },
  root: { fill: 'accentSecondaryText', text: 'background', isSquare: true },
  selected: { fill: 'text', text: 'background', hasHalo: true },
  correct: { fill: 'success', text: 'background', hasHalo: true, icon: 'checkmark' },
  wrong: { fill: 'error', text: 'background', hasHalo: true, icon: 'close' },
};

/** A labelled dot that fills one touch target. `tone` is a key of TONES. "F♯ / G♭" takes two lines. */
export function NoteMarker({ label = '', tone = 'note' }) {
  const { colors } = useAppearance();
  const { fill, text, hasHalo, isSquare, icon } = TONES[tone];
  return (
    <View
      style={[
        styles.circle,
        styles.halo,
        hasHalo && { backgroundColor: colors[fill] + alphaSuffixes.tint },
      ]}
    >
      <View
        style={[
          styles.circle,
          styles.dot,
          isSquare && styles.square,
          { backgroundColor: colors[fill] },
        ]}
      >
        <AppText
          variant={label.length > MAX_LARGE_LABEL_LENGTH ? 'micro' : 'button'}
          color={text}
          align="center"
          maxFontSizeMultiplier={1}
          style={label.length > MAX_LARGE_LABEL_LENGTH && styles.smallLabel}
        >
          {label.replace(' / ', '\n')}
        </AppText>
      </View>
      {icon && (
        <View
          style={[
            styles.circle,
            styles.badge,
            { backgroundColor: colors.background, borderColor: colors[fill] },
          ]}
        >
          <Icon name={icon} color={fill} size="xs" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  square: { borderRadius: radii.badge },
  smallLabel: { lineHeight: SMALL_LINE_HEIGHT },
  halo: { width: sizes.touchTarget, height: sizes.touchTarget },
  dot: { width: DOT_DIAMETER, height: DOT_DIAMETER },
  badge: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: BADGE_DIAMETER,
    height: BADGE_DIAMETER,
    borderWidth: sizes.outline,
  },
});
