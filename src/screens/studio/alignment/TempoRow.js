import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { DEFAULT_BPM } from '../../../constants/music';
import { spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useTapTempo } from '../../../hooks/useTapTempo';
import { matchTempoOctave, scaleBpm } from '../../../lib/audio/alignment';

const SCALINGS = [
  { factor: 0.5, label: '÷2', accessibilityLabel: 'Halve the tempo' },
  { factor: 2, label: '×2', accessibilityLabel: 'Double the tempo' },
];

function DetectionRow({ trackBpm, chartBpm, onUse }) {
  const { colors } = useAppearance();
  const subtitle = `Your chart is at ${chartBpm ?? DEFAULT_BPM} BPM`;
  if (trackBpm === undefined)
    return (
      <ListRow
        icon="pulse"
        title="Finding the tempo…"
        trailing={<ActivityIndicator aria-hidden color={colors.accent} />}
        subtitle={subtitle}
      />
    );
  if (trackBpm === null)
    return (
      <ListRow
        icon="pulse"
        iconColor="textSecondary"
        title="No tempo detected"
        subtitle={subtitle}
      />
    );
  const title = `${trackBpm} BPM detected`;
  if (trackBpm === chartBpm) {
    const checkmark = <Icon name="checkmark-circle" color="success" size="lg" />;
    return (
      <ListRow
        icon="pulse"
        iconColor="success"
        title={title}
        subtitle="Matches your chart"
        trailing={checkmark}
      />
    );
  }
  const button = (
    <Button
      label="Use"
      accessibilityLabel={`Use ${trackBpm} BPM`}
      variant="tinted"
      isCompact
      onPress={onUse}
    />
  );
  return (
    <ListRow icon="pulse" iconColor="warning" title={title} subtitle={subtitle} trailing={button} />
  );
}

/** The detected tempo, which can be half or double the real one, and the controls that correct it. */
export function TempoRow({ alignment: { detectedBpm, draft, changeDraft } }) {
  const [scaledBpm, setScaledBpm] = useState(null);
  const trackBpm = scaledBpm ?? (detectedBpm && matchTempoOctave(detectedBpm, draft.bpm));
  const handleTap = useTapTempo((bpm) => changeDraft({ bpm }));

  function applyScaledBpm(bpm) {
    setScaledBpm(bpm);
    changeDraft({ bpm });
  }

  return (
    <Column style={styles.row}>
      <DetectionRow
        trackBpm={trackBpm}
        chartBpm={draft.bpm}
        onUse={() => changeDraft({ bpm: trackBpm })}
      />
      <Row gap="sm">
        {SCALINGS.map(({ factor, ...buttonProps }) => {
          const bpm = trackBpm ? scaleBpm(trackBpm, factor) : null;
          return (
            <Button
              key={factor}
              variant="raised"
              isCompact
              isDisabled={bpm === null}
              onPress={() => applyScaledBpm(bpm)}
              style={FLEXIBLE}
              {...buttonProps}
            />
          );
        })}
        <Button
          label="Tap tempo"
          icon="hand-left-outline"
          variant="raised"
          isCompact
          onPress={handleTap}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacingScale.md } });
