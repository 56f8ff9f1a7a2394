import { Notice } from '../../components/ui/Notice';
import { isSectionTypeTapped } from '../../lib/timing/lineTaps';
import { getSectionName } from '../../lib/timing/timedSections';

const TRACK_PROBLEMS = {
  missing: 'Track not found. You can still sing along to the click.',
  unreadable: 'The track can’t be played. Turn on the click and sing along.',
  tooLongToShift:
    'This track is too long to change key, so it is silent. Turn on the click and sing along.',
};
const OUTPUT_PROBLEM = 'The sound couldn’t start. End any call, then try again.';

function getProgressProps({ chart, steps, taps, skipStep, skipAhead }) {
  const isTapped = isSectionTypeTapped(chart, steps, taps);
  if (skipStep) {
    const name = getSectionName(chart, skipStep.sectionIndex);
    return {
      tone: isTapped ? 'success' : 'info',
      message: isTapped
        ? `You tapped a section like this. Next to time: ${name}.`
        : `Matching sections follow this one. Next to time: ${name}.`,
      action: { label: 'Skip', accessibilityLabel: `Skip to ${name}`, onPress: skipAhead },
    };
  }
  return isTapped && !chart.isTimingEstimated
    ? { tone: 'success', message: 'The whole song is timed. Finish here, or keep going.' }
    : { message: 'Keep tapping until this section is over.' };
}

/** Says what is left to tap, and why there is no sound if there is none. */
export function TapNotices({ tapping }) {
  const problem = tapping.hasOutputFailed ? OUTPUT_PROBLEM : TRACK_PROBLEMS[tapping.trackStatus];
  return (
    <>
      {problem && <Notice tone="warning" message={problem} />}
      <Notice {...getProgressProps(tapping)} />
    </>
  );
}
