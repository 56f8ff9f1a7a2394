import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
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
          >
            <Row gap="xs">
              {isSelected && <Icon name="checkmark" size="xs" color="accentText" />}
              <AppText variant="captionStrong" color={isSelected ? 'accentText' : 'textSecondary'}>
                {label}
              </AppText>
            </Row>
          </Tile>
        );
      })}
    </Row>
  );
}
