import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { getSoundAudio } from '../../../lib/learning/audio';
import { Tile } from '../common/Tile';
import { getMaxColumnCount, TileGrid } from '../common/TileGrid';

const MIN_ITEM_HEIGHT = 64;
// A larger caption would break inside a word.
const MAX_CAPTION_SCALE = 1.3;

export function RowFigure({ figure, player }) {
  // A caption may wrap between words, and a label should not.
  const captionWords = figure.items.flatMap(({ caption = '' }) => caption.split(' '));
  const maxColumnCount = Math.min(
    getMaxColumnCount(figure.items.map(({ label }) => label)),
    getMaxColumnCount(captionWords) + 1,
  );
  const audios = figure.items.map(getSoundAudio);
  const hasAudio = audios.some(Boolean);

  function renderItem({ label, caption }, index) {
    const audio = audios[index];
    const audioKey = `item-${index}`;
    return (
      <Tile
        key={audioKey}
        tint={(!audio || player.playingKey === audioKey) && 'accentSecondaryText'}
        accessibilityLabel={caption ? `${label}, ${caption}` : label}
        onPress={audio && (() => player.playAudio(audio, audioKey))}
        style={[styles.item, !audio && styles.silent]}
      >
        <AppText
          variant={audio ? 'heading' : 'bodyStrong'}
          color={audio ? 'accentSecondaryText' : 'text'}
          align="center"
        >
          {label}
        </AppText>
        {caption ? (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          >
            {caption}
          </AppText>
        ) : null}
      </Tile>
    );
  }

  return (
    <Column gap="md" style={!hasAudio && styles.silentFigure}>
      <TileGrid maxColumnCount={maxColumnCount}>{figure.items.map(renderItem)}</TileGrid>
      {hasAudio && (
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
  // An item without a sound is not a control, so it must not resemble an answer option.
  silent: { minHeight: sizes.touchTarget, borderWidth: 0, borderRadius: radii.badge },
  silentFigure: { marginBottom: spacingScale.lg },
  item: { flexGrow: 1, minHeight: MIN_ITEM_HEIGHT, paddingHorizontal: spacingScale.xs },
});
