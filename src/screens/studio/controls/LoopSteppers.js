import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Row } from '../../../components/ui/Stack';
import { Stepper } from '../../../components/ui/Stepper';
import { formatLoop, MIN_LOOP_BAR_COUNT } from '../../../lib/playback/loops';

/** Adjusts the loop one bar at a time, or offers to create one. */
export function LoopSteppers({ studio: { chart, loop, saveLoop, startLoopSelection } }) {
  return (
    <>
      <SectionLabel
        label="Loop"
        value={loop ? formatLoop(loop) : 'Off'}
        valueColor={loop ? 'accentSecondaryText' : 'textSecondary'}
      />
      {loop ? (
        <Row justify="space-between">
          <Stepper
            label="first bar"
            value={loop.startBar}
            minimum={1}
            maximum={loop.endBar - 1}
            onChange={(startBar) => saveLoop({ ...loop, startBar })}
          />
          <AppText variant="caption" color="textSecondary">
            to
          </AppText>
          <Stepper
            label="last bar"
            value={loop.endBar}
            minimum={loop.startBar + 1}
            maximum={chart.bars.length}
            onChange={(endBar) => saveLoop({ ...loop, endBar })}
          />
        </Row>
      ) : (
        <Button
          label="Tap the bars to loop"
          icon="hand-left-outline"
          variant="raised"
          isCompact
          isDisabled={chart.bars.length < MIN_LOOP_BAR_COUNT}
          onPress={startLoopSelection}
        />
      )}
    </>
  );
}
