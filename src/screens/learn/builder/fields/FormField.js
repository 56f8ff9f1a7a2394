import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Stepper } from '../../../../components/ui/Stepper';
import { TextField } from '../../../../components/ui/TextField';
import { sizes } from '../../../../constants/tokens';
import { toggleValue } from '../../../../lib/learning/progress/revealAnswer';
import { clampNumber } from '../../../../lib/numbers';
import { ChipGroup } from '../../common/ChipGroup';
import { FieldFrame } from './FieldFrame';
import { TextListControl } from './TextListControl';

function NumberControl({ label, value, onChange, minimum, maximum, step = 1, unit = '' }) {
  const handleStep = (steppedValue) =>
    onChange(clampNumber(value + Math.sign(steppedValue - value) * step, minimum, maximum));
  return (
    <Stepper label={label} value={value} minimum={minimum} maximum={maximum} onChange={handleStep}>
      <AppText
        variant="heading"
        align="center"
        isTabular
        aria-live="polite"
        style={styles.number}
      >{`${value}${unit}`}</AppText>
    </Stepper>
  );
}

const SelectControl = ({ label, options, value, onChange }) => (
  <ChipGroup
    accessibilityLabel={label}
    options={options}
    selectedValues={[value]}
    onPressValue={onChange}
  />
);

const MultiSelectControl = ({ label, options, value, onChange }) => (
  <ChipGroup
    accessibilityLabel={label}
    options={options}
    selectedValues={value}
    isMultiple
    onPressValue={(optionValue) => onChange(toggleValue(value, optionValue))}
  />
);

const TextControl = ({ label, value, onChange, maxLength, isMultiline, placeholder, error }) => (
  <TextField
    label={label}
    isLabelHidden
    value={value}
    onChangeText={onChange}
    maxLength={maxLength}
    isMultiline={isMultiline}
    placeholder={placeholder}
    error={error?.message}
  />
);

const CONTROLS = {
  text: TextControl,
  textList: TextListControl,
  number: NumberControl,
  select: SelectControl,
  multiSelect: MultiSelectControl,
};

/** Binds the form field `name` to the control for a field descriptor (docs/lesson-format.md). */
export function FormField({ name, kind, hint, ...descriptor }) {
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  const Control = CONTROLS[kind];
  return (
    <FieldFrame
      label={descriptor.label}
      hint={hint}
      errorMessage={kind === 'text' ? null : (error?.message ?? error?.root?.message)}
    >
      <Control {...descriptor} value={field.value} onChange={field.onChange} error={error} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ number: { minWidth: sizes.row } });
