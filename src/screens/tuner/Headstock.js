import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { alphaSuffixes, radii, sizes, spacingScale } from '../../constants/tokens';
import { useSetting } from '../../hooks/useSetting';
import { useStyles } from '../../hooks/useStyles';
import { formatNoteLetter } from '../../lib/tuner/readings';
import { HeadstockDrawing, PEG_ROW_YS } from './HeadstockDrawing';

// String indexes from the top row of pegs down.
const BASS_SIDE = [2, 1, 0];
const TREBLE_SIDE = [3, 4, 5];

function StringButton({ notes, stringIndex, isActive, isTuned, onPress, style }) {
  const styles = useStyles(createStyles);
  const letter = formatNoteLetter(notes[stringIndex]);
  const inactiveColor = isTuned ? 'success' : 'text';
  return (
    <Touchable
      accessibilityLabel={`String ${notes.length - stringIndex}, ${letter}${isTuned ? ', in tune' : ''}`}
      accessibilityHint="Plays its note"
      onPress={() => onPress(stringIndex)}
      style={[
        styles.button,
        isTuned && styles.tuned,
        isActive && styles.active,
        isActive && isTuned && styles.activeTuned,
        style,
      ]}
    >
      <AppText
        variant="heading"
        color={isActive ? 'background' : inactiveColor}
        allowFontScaling={false}
      >
        {letter}
      </AppText>
      {isTuned && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" color="success" />
        </View>
      )}
    </Touchable>
  );
}

/** The six strings of `notes` as buttons beside their pegs. `scale` sizes the drawing. */
export function Headstock({ notes, activeIndex, tunedIndexes, scale, onPressString }) {
  const [isLeftHanded] = useSetting('isLeftHanded');
  const diameter = Math.max(sizes.button * scale, sizes.touchTarget);
  const renderSide = (stringIndexes) => (
    <View style={{ width: diameter }}>
      {stringIndexes.map((stringIndex, rowIndex) => (
        <StringButton
          key={stringIndex}
          notes={notes}
          stringIndex={stringIndex}
          isActive={stringIndex === activeIndex}
          isTuned={tunedIndexes.includes(stringIndex)}
          onPress={onPressString}
          style={{
            top: PEG_ROW_YS[rowIndex] * scale - diameter / 2,
            width: diameter,
            height: diameter,
          }}
        />
      ))}
    </View>
  );
  return (
    <Row gap="md" align="stretch" justify="center">
      {renderSide(isLeftHanded ? TREBLE_SIDE : BASS_SIDE)}
      <HeadstockDrawing
        activeColor={tunedIndexes.includes(activeIndex) ? 'success' : 'warning'}
        scale={scale}
        activeIndex={activeIndex}
        isMirrored={isLeftHanded}
      />
      {renderSide(isLeftHanded ? BASS_SIDE : TREBLE_SIDE)}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  button: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceElevated,
  },
  tuned: { borderColor: colors.success, backgroundColor: colors.success + alphaSuffixes.tint },
  active: { borderColor: colors.warning, backgroundColor: colors.warning },
  activeTuned: { borderColor: colors.success, backgroundColor: colors.success },
  checkmark: {
    position: 'absolute',
    top: -spacingScale.xs,
    right: -spacingScale.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
