import { useMemo, useState } from 'react';
import { MIN_SPEED } from '../../constants/music';
import { useSetting } from '../../hooks/useSetting';

// How far below its target the trainer starts when the speed is already at the target.
const START_SPEED_MARGIN = 0.3;

/** Returns the speed trainer's controls, and `option`, which is usePlayer's `trainer`. */
export function useSpeedTrainer({ speed, loop, savePractice }) {
  const [isEnabled, setIsEnabled] = useState(false);
  const [step, saveStep] = useSetting('trainerStep');
  const [targetSpeed, saveTargetSpeed] = useSetting('trainerTargetSpeed');
  const isOn = isEnabled && loop !== null;
  const option = useMemo(
    () =>
      isOn
        ? { step, targetSpeed, onStep: (nextSpeed) => savePractice({ speed: nextSpeed }) }
        : null,
    [isOn, savePractice, step, targetSpeed],
  );
  if (isEnabled && !isOn) setIsEnabled(false);

  return {
    option,
    isOn,
    step,
    targetSpeed,
    saveStep,
    saveTargetSpeed,
    stopTrainer: () => setIsEnabled(false),

    /** Loops `defaultLoop` unless there is a loop already. */
    async startTrainer(defaultLoop) {
      const slowSpeed = Math.max(Number((targetSpeed - START_SPEED_MARGIN).toFixed(2)), MIN_SPEED);
      const changes = { loop: loop ?? defaultLoop, speed: speed < targetSpeed ? speed : slowSpeed };
      if (await savePractice(changes)) setIsEnabled(true);
    },
  };
}
