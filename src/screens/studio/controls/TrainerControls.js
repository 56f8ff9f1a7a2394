import { AppText } from '../../../components/ui/AppText';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Stepper } from '../../../components/ui/Stepper';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { MAX_SPEED, MIN_SPEED, SPEED_STEP } from '../../../constants/music';
import { formatPercent } from '../../../lib/format';
import { createRange, findFloorIndex } from '../../../lib/numbers';
import { formatLoop, MIN_LOOP_BAR_COUNT, suggestLoop } from '../../../lib/playback/loops';

const STEPS = [0.01, 0.02, 0.05, 0.1];
const TARGET_SPEEDS = createRange(
  Math.round(MIN_SPEED / SPEED_STEP) + 1,
  Math.round(MAX_SPEED / SPEED_STEP),
).map((stepCount) => Number((stepCount * SPEED_STEP).toFixed(2)));
const VALUE_STYLE = { minWidth: 52 };

function PercentRow({ title, label, values, value, onChange }) {
  const stepper = (
    <Stepper
      label={label}
      value={findFloorIndex(values, value, (item) => item)}
      minimum={0}
      maximum={values.length - 1}
      onChange={(index) => onChange(values[index])}
    >
      <AppText variant="heading" align="center" isTabular aria-live="polite" style={VALUE_STYLE}>
        {formatPercent(value)}
      </AppText>
    </Stepper>
  );
  return <ListRow title={title} trailing={stepper} />;
}

function describeTrainer({ trainer, loop, speed }) {
  if (!trainer.isOn) return 'A little faster each time round the loop';
  if (speed >= trainer.targetSpeed) return `You reached ${formatPercent(speed)}`;
  return `${formatLoop(loop)}, now at ${formatPercent(speed)}`;
}

export function TrainerControls({ studio }) {
  const { chart, player, trainer } = studio;
  const handleChange = (isOn) =>
    isOn
      ? trainer.startTrainer(suggestLoop(chart, player.getState().barIndex))
      : trainer.stopTrainer();
  return (
    <CardList>
      <SwitchRow
        title="Speed trainer"
        subtitle={describeTrainer(studio)}
        isOn={trainer.isOn}
        isDisabled={chart.bars.length < MIN_LOOP_BAR_COUNT}
        onChange={handleChange}
      />
      {trainer.isOn && (
        <PercentRow
          title="Each time add"
          label="trainer step"
          values={STEPS}
          value={trainer.step}
          onChange={trainer.saveStep}
        />
      )}
      {trainer.isOn && (
        <PercentRow
          title="Up to"
          label="trainer target"
          values={TARGET_SPEEDS}
          value={trainer.targetSpeed}
          onChange={trainer.saveTargetSpeed}
        />
      )}
    </CardList>
  );
}
