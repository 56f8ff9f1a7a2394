import { View } from 'react-native';
import { maxFontScales, radii, sizes } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CELL_INSET = 3;

/** One choice of many short `options`, each `{ value, label, accessibilityLabel }`, in a grid. */
export function ChoiceGrid({ accessibilityLabel, options, value, onChange, columnCount = 6 }) {
  const styles = useStyles(createStyles);
  const width = `${Math.floor(10000 / columnCount) / 100}%`;
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, { width }]}
          >
            <View style={[styles.cell, isSelected && styles.selected]}>
              <AppText
                variant="button"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={maxFontScales.compact}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_INSET },
  target: { padding: CELL_INSET },
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceElevated,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
});
