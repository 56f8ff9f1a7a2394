import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { Tile, WRAPPING } from './Tile';

/** Wrapping chips for `options` of `{ value, label }`. They are checkboxes if `isMultiple`. */
export function ChipGroup({
  accessibilityLabel,
  options,
  selectedValues,
  isMultiple = false,
  onPressValue,
}) {
  return (
    <Row
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={accessibilityLabel}
      gap="sm"
      style={WRAPPING}
    >
      {options.map(({ value, label }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Tile
            key={String(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            accessibilityLabel={label}
            tint={isSelected && 'accentText'}
            onPress={() => onPressValue(value)}
            style={!isMultiple && styles.justified}
          >
            <AppText variant="captionStrong" color={isSelected ? 'accentText' : 'textSecondary'}>
              {label}
            </AppText>
            {isSelected && (
              <Icon name="checkmark" size="xs" color="accentText" style={styles.checkmark} />
            )}
          </Tile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The labels of a radio group differ in length, which would leave a ragged edge.
  justified: { flexGrow: 1 },
  // Outside the layout, so that selecting a chip does not move the others.
  checkmark: { position: 'absolute', top: spacingScale.xs / 2, right: spacingScale.xs },
});
