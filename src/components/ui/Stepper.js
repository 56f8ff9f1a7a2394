import { StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

/** Minus and plus buttons around `value`, or around `children` if given. `label` names the value. */
export function Stepper({ label, value, minimum, maximum, onChange, children, style }) {
  return (
    <Row gap="sm" style={style}>
      <IconButton
        icon="remove"
        variant="raised"
        accessibilityLabel={`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      {children ?? (
        <AppText variant="heading" align="center" isTabular aria-live="polite" style={styles.value}>
          {value}
        </AppText>
      )}
      <IconButton
        icon="add"
        variant="raised"
        accessibilityLabel={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: spacingScale.xl } });
