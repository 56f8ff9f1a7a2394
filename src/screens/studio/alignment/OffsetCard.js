import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { TextField } from '../../../components/ui/TextField';
import { Touchable } from '../../../components/ui/Touchable';
import { spacingScale } from '../../../constants/tokens';
import { parseOffset } from '../../../lib/audio/alignment';
import { formatNumber, formatSignedNumber } from '../../../lib/format';

const NUDGES_MS = [-100, -10, 10, 100];

function OffsetForm({ alignment: { draft, track, setOffset }, onDone }) {
  const [text, setText] = useState(String(draft.trackOffsetMs));
  const [error, setError] = useState(null);

  function handleSubmit() {
    const offsetMs = parseOffset(text, track.durationMs);
    if (offsetMs === null) {
      setError(
        `Enter a whole number up to ${formatNumber(track.durationMs)}, the length of the track.`,
      );
      return;
    }
    setOffset(offsetMs);
    onDone();
  }

  return (
    <>
      <TextField
        label="Milliseconds into the track"
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button label="Move bar 1" onPress={handleSubmit} />
    </>
  );
}

/** The start of bar 1 in milliseconds. Tap the number to type it. */
export function OffsetCard({ alignment }) {
  const [isTyping, setIsTyping] = useState(false);
  const offsetMs = alignment.draft.trackOffsetMs;
  const offsetText = formatNumber(offsetMs).replace('-', '−');
  const closeSheet = () => setIsTyping(false);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`Bar 1 starts at ${offsetText} ms`}
        accessibilityHint="Type the time"
        onPress={() => setIsTyping(true)}
      >
        <AppText variant="overline" color="textMuted" align="center">
          Bar 1 starts at
        </AppText>
        <AppText variant="hero" align="center" isTabular>
          {offsetText}
          <AppText variant="heading" color="textSecondary">
            {' '}
            ms
          </AppText>
        </AppText>
      </Touchable>
      <Row gap="sm">
        {NUDGES_MS.map((nudgeMs) => (
          <Button
            key={nudgeMs}
            label={formatSignedNumber(nudgeMs)}
            accessibilityLabel={`${Math.abs(nudgeMs)} ms ${nudgeMs < 0 ? 'earlier' : 'later'}`}
            variant="raised"
            isCompact
            onPress={() => alignment.setOffset(offsetMs + nudgeMs)}
            style={[FLEXIBLE, styles.nudge]}
          />
        ))}
      </Row>
      <BottomSheet title="Bar 1 starts at" isVisible={isTyping} onClose={closeSheet}>
        <OffsetForm alignment={alignment} onDone={closeSheet} />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacingScale.md, gap: spacingScale.xs },
  nudge: { paddingHorizontal: 0 },
});
