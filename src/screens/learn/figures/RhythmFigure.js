import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { getRhythmAudio } from '../../../lib/learning/audio';
import { listRhythmBars } from '../../../lib/learning/rhythm';
import { useTimedIndex } from '../hooks/useTimedIndex';

const AUDIO_KEY = 'rhythm';
const CELL_HEIGHT = 36;
const ACTIONS = {
  play: { icon: 'ellipse', label: 'play', isAttack: true },
  down: { icon: 'arrow-down', label: 'down', isAttack: true },
  up: { icon: 'arrow-up', label: 'up', isAttack: true },
  hold: { icon: 'remove', label: 'let ring' },
  rest: { icon: null, label: 'rest' },
};

const describeBar = (cells) =>
  cells
    .map(({ count, action }) => `${count === '&' ? 'and' : count} ${ACTIONS[action].label}`)
    .join(', ');

export function RhythmFigure({ figure, player }) {
  const styles = useStyles(createStyles);
  const bars = listRhythmBars(figure);
  const cells = bars.flat();
  const isPlaying = player.playingKey === AUDIO_KEY;
  const currentCell =
    cells[
      useTimedIndex(
        cells.map(({ atMs }) => atMs),
        isPlaying,
      )
    ];

  function renderCell(cell) {
    const { icon, isAttack } = ACTIONS[cell.action];
    const iconColor = isAttack ? 'accentSecondaryText' : 'textSecondary';
    const isCurrent = cell === currentCell;
    return (
      <Column key={cell.atMs} gap="xs" isFlexible>
        <View
          style={[styles.cell, cell.action === 'rest' && styles.rest, isCurrent && styles.current]}
        >
          {icon && (
            <Icon
              name={icon}
              size={cell.action === 'play' ? 'sm' : 'md'}
              color={isCurrent ? 'onAccent' : iconColor}
            />
          )}
        </View>
        <AppText
          variant={cell.isBeat ? 'captionStrong' : 'caption'}
          color={cell.isBeat ? 'text' : 'textMuted'}
          align="center"
        >
          {cell.count}
        </AppText>
      </Column>
    );
  }

  return (
    <Card style={styles.card}>
      <Row justify="space-between" gap="sm">
        <AppText
          variant="overline"
          color="textSecondary"
        >{`${figure.timeSignature} · ${figure.bpm} BPM`}</AppText>
        <Button
          label={isPlaying ? 'Stop' : 'Hear it'}
          icon={isPlaying ? 'stop' : 'play'}
          variant="active"
          isCompact
          onPress={() => player.toggleAudio(getRhythmAudio(figure), AUDIO_KEY)}
        />
      </Row>
      {bars.map((bar, index) => (
        <Row key={index} accessible aria-label={`Bar ${index + 1}: ${describeBar(bar)}`} gap="xs">
          {bar.map(renderCell)}
        </Row>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { padding: spacingScale.md },
  cell: {
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceElevated,
  },
  rest: {
    borderWidth: sizes.outline,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.transparent,
  },
  current: { backgroundColor: colors.accentFill },
});
