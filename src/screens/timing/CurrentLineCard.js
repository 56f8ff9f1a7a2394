import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { FeaturedCard } from '../../components/ui/Card';
import { Column, FLEXIBLE, Row } from '../../components/ui/Stack';
import { formatCount } from '../../lib/format';
import { formatLineChords, getLineTitle, getSectionName } from '../../lib/timing/timedSections';

// Keeps the row's height for a line without chords, so that the pad does not move between taps.
const NO_BREAK_SPACE = '\u00a0';

function describePreviousStep({ steps, taps }, chart) {
  const tap = taps.at(-1);
  if (!tap || tap.isSkipped) return 'Sing or play along from this line';
  return `${formatCount(tap.barCount, 'bar')} for “${getLineTitle(chart.lines[steps[taps.length - 1].lineIndex])}”`;
}

function describePosition({ isPlaying, trackStatus, countInBeat, isInIntro, barNumber }) {
  if (trackStatus === 'loading') return 'Loading the track…';
  if (!isPlaying) return 'Paused';
  if (countInBeat !== null) return `Count-in ${countInBeat}`;
  return isInIntro ? 'Intro' : `Bar ${barNumber}`;
}

/** The line that is playing, with its running bar count and the result of the line before it. */
export function CurrentLineCard({ tapping }) {
  const { chart, steps, taps, isPlaying } = tapping;
  const { lineIndex, sectionIndex, passCount } = steps[taps.length];
  const line = chart.lines[lineIndex];
  const chords = line.text.trim() && formatLineChords(line);
  return (
    <FeaturedCard>
      <Row gap="sm">
        <AppText variant="overline" color="textSecondary" numberOfLines={1} style={FLEXIBLE}>
          {getSectionName(chart, sectionIndex)}
        </AppText>
        {passCount >= 2 && (
          <Badge label={`×${Math.round(passCount)}`} icon="repeat" color="accentSecondaryText" />
        )}
        <Column testID="tap-position">
          <Badge
            label={describePosition(tapping)}
            color={isPlaying ? 'accentText' : 'textSecondary'}
          />
        </Column>
      </Row>
      <Column>
        <AppText variant="bodyStrong" color="accentText" numberOfLines={1}>
          {chords || NO_BREAK_SPACE}
        </AppText>
        <AppText variant="title" numberOfLines={2}>
          {getLineTitle(line)}
        </AppText>
      </Column>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} aria-live="polite">
        {describePreviousStep(tapping, chart)}
      </AppText>
    </FeaturedCard>
  );
}
