import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/ui/AppText';
import { ElapsedTime } from '../../../components/ui/ElapsedTime';
import { SegmentedProgress } from '../../../components/ui/SegmentedProgress';
import { Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, textStyles } from '../../../constants/tokens';
import { formatDuration } from '../../../lib/format';
import { useGig } from './GigContext';
import { useGigLayout } from './useGigLayout';

const TEXT_VARIANTS = {
  phone: { elapsed: 'heading', planned: 'micro', position: 'captionStrong' },
  tablet: { elapsed: 'display', planned: 'heading', position: 'title' },
};

const SetTimer = memo(function SetTimer({ startedAt, durationMs, variants }) {
  const { isNarrow } = useGigLayout();
  return (
    <Row gap="xs">
      <ElapsedTime
        accessibilityLabel="Time on stage"
        startedAt={startedAt}
        variant={variants.elapsed}
      />
      {!isNarrow && (
        <AppText variant={variants.planned} color="textSecondary" allowFontScaling={false}>
          / {formatDuration(durationMs)}
        </AppText>
      )}
    </Row>
  );
});

function SetPosition({ variants, onPress, style }) {
  const { state, items, isRequest, isLocked } = useGig();
  const position = isRequest ? 'Request' : `${state.cue.index + 1} of ${items.length}`;
  return (
    <Touchable
      accessibilityLabel={`${position}, show the set`}
      disabled={isLocked}
      onPress={onPress}
      style={style}
    >
      <AppText
        variant={variants.position}
        color={isRequest ? 'accentText' : 'text'}
        align="right"
        allowFontScaling={false}
      >
        {position}
      </AppText>
    </Touchable>
  );
}

/** The set timer and the song's position in the set, side by side only on a tablet in landscape. */
export function SetStatus({ onPress }) {
  const { state, durationMs } = useGig();
  const { isTablet, isLandscape } = useGigLayout();
  const variants = TEXT_VARIANTS[isTablet ? 'tablet' : 'phone'];
  const timer = (
    <SetTimer startedAt={state.startedAt} durationMs={durationMs} variants={variants} />
  );
  if (isTablet && isLandscape)
    return (
      <Row gap="xl">
        {timer}
        <SetPosition variants={variants} onPress={onPress} style={styles.inlinePosition} />
      </Row>
    );
  return (
    <View style={isTablet ? styles.tabletStack : styles.phoneStack}>
      {timer}
      <SetPosition variants={variants} onPress={onPress} style={styles.stackedPosition} />
    </View>
  );
}

export function SetProgress() {
  const { player, chart, state, items, isRequest, hasEnded } = useGig();
  const barIndex = useStore(player, (playerState) => playerState.barIndex);
  const playedBarCount = isRequest ? 0 : barIndex + Number(hasEnded);
  return (
    <SegmentedProgress
      accessibilityLabel="Progress through the set"
      value={state.cue.index + playedBarCount / Math.max(chart.bars.length, 1)}
      total={Math.max(items.length, 1)}
    />
  );
}

const styles = StyleSheet.create({
  inlinePosition: { minWidth: sizes.row, minHeight: sizes.touchTarget, justifyContent: 'center' },
  phoneStack: { height: sizes.touchTarget },
  tabletStack: { height: textStyles.display.lineHeight + textStyles.title.lineHeight },
  // The touch target covers the timer too, since one line of text is too small to press.
  stackedPosition: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
});
