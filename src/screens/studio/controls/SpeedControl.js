import { useState } from 'react';
import { AppSlider } from '../../../components/ui/AppSlider';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Stepper } from '../../../components/ui/Stepper';
import { DEFAULT_BPM, MAX_SPEED, MIN_SPEED, SPEED_STEP } from '../../../constants/music';
import { formatPercent } from '../../../lib/format';

// The controls count whole steps, which avoids floating-point error.
const getStepCount = (speed) => Math.round(speed / SPEED_STEP);
const getSpeed = (stepCount) => Number((stepCount * SPEED_STEP).toFixed(2));

/** The speed slider. A drag is applied on release. */
export function SpeedControl({ studio: { song, speed, saveSpeed } }) {
  const [draggedSpeed, setDraggedSpeed] = useState(null);
  const shownSpeed = draggedSpeed ?? speed;
  const [minimum, maximum] = [MIN_SPEED, MAX_SPEED].map(getStepCount);

  async function applyStepCount(stepCount) {
    await saveSpeed(getSpeed(stepCount));
    setDraggedSpeed(null);
  }

  return (
    <>
      <SectionLabel
        label="Speed"
        value={`${formatPercent(shownSpeed)} · ${Math.round((song.bpm ?? DEFAULT_BPM) * shownSpeed)} BPM`}
      />
      <Stepper
        label="speed"
        value={getStepCount(speed)}
        minimum={minimum}
        maximum={maximum}
        onChange={applyStepCount}
      >
        <AppSlider
          accessibilityLabel="Speed"
          aria-valuetext={formatPercent(shownSpeed)}
          minimumValue={minimum}
          maximumValue={maximum}
          step={1}
          value={getStepCount(speed)}
          onValueChange={(stepCount) => setDraggedSpeed(getSpeed(stepCount))}
          onSlidingComplete={applyStepCount}
        />
      </Stepper>
    </>
  );
}
