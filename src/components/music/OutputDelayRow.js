import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_OUTPUT_DELAY_MS, OUTPUT_DELAY_STEP_MS } from '../../constants/audio';
import { spacingScale } from '../../constants/tokens';
import { useSetting } from '../../hooks/useSetting';
import { AppSlider } from '../ui/AppSlider';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';

const MAX_STEP_COUNT = MAX_OUTPUT_DELAY_MS / OUTPUT_DELAY_STEP_MS;

/** The setting that holds the chart back by the delay of a wireless output. */
export function OutputDelayRow() {
  const [delayMs, saveDelayMs] = useSetting('outputDelayMs');
  const [draggedMs, setDraggedMs] = useState(null);
  const valueText = `${draggedMs ?? delayMs} ms`;
  const stepCount = Math.round(delayMs / OUTPUT_DELAY_STEP_MS);

  async function applyStepCount(nextStepCount) {
    await saveDelayMs(nextStepCount * OUTPUT_DELAY_STEP_MS);
    setDraggedMs(null);
  }

  return (
    <Column style={styles.row}>
      <ListRow
        title="Bluetooth delay"
        subtitle="Raise it if the chart runs ahead of the sound. Most wireless headphones need 150 to 250 ms."
        trailing={
          <AppText variant="heading" isTabular aria-live="polite">
            {valueText}
          </AppText>
        }
      />
      <Stepper
        label="Bluetooth delay"
        value={stepCount}
        minimum={0}
        maximum={MAX_STEP_COUNT}
        onChange={applyStepCount}
      >
        <AppSlider
          accessibilityLabel="Bluetooth delay"
          aria-valuetext={valueText}
          minimumValue={0}
          maximumValue={MAX_STEP_COUNT}
          step={1}
          value={stepCount}
          onValueChange={(count) => setDraggedMs(count * OUTPUT_DELAY_STEP_MS)}
          onSlidingComplete={applyStepCount}
        />
      </Stepper>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacingScale.xs, paddingBottom: spacingScale.md },
});
