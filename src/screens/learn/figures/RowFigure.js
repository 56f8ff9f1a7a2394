import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { getSoundAudio } from '../../../lib/learning/audio';
import { Tile, WRAPPING } from '../common/Tile';

const MIN_ITEM_SIDE = 64;

export function RowFigure({ figure, player }) {
  const audios = figure.items.map(getSoundAudio);

  function renderItem({ label, caption }, index) {
    const audio = audios[index];
    const audioKey = `item-${index}`;
    return (
      <Tile
        key={audioKey}
        tint={player.playingKey === audioKey && 'accentSecondaryText'}
        accessibilityLabel={caption ? `${label}, ${caption}` : label}
        onPress={audio && (() => player.playAudio(audio, audioKey))}
        style={styles.item}
      >
        <AppText variant="heading" color={audio ? 'accentSecondaryText' : 'text'} align="center">
          {label}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary" align="center">
            {caption}
          </AppText>
        ) : null}
      </Tile>
    );
  }

  return (
    <Column gap="md">
      <Row gap="sm" align="stretch" justify="center" style={WRAPPING}>
        {figure.items.map(renderItem)}
      </Row>
      {audios.some(Boolean) && (
        <Row gap="xs" justify="center">
          <Icon name="volume-medium" size="sm" color="textMuted" />
          <AppText variant="caption" color="textMuted">
            Tap to hear
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: {
    minWidth: MIN_ITEM_SIDE,
    minHeight: MIN_ITEM_SIDE,
    maxWidth: '100%',
    paddingHorizontal: spacingScale.sm,
  },
});
