import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconCircle } from '../../../components/ui/IconCircle';
import { FLEXIBLE } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { Tile } from '../common/Tile';

/** Starts and stops `audio`. `audioKey` is unique among the sounds of one `player`. `isLarge` suits the only sound of a screen. */
export function SoundButton({ label, audio, audioKey, player, isLarge = false }) {
  const isPlaying = player.playingKey === audioKey;
  return (
    <Tile
      tint={isPlaying && 'accentSecondaryText'}
      accessibilityLabel={`${isPlaying ? 'Stop' : 'Play'}: ${label}`}
      onPress={() => player.toggleAudio(audio, audioKey)}
      style={isLarge ? styles.large : styles.button}
    >
      <IconCircle
        name={isPlaying ? 'stop' : 'play'}
        color="accentSecondaryText"
        isLarge={isLarge}
      />
      <AppText variant="bodyStrong" style={!isLarge && FLEXIBLE}>
        {label}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: spacingScale.md },
  large: { gap: spacingScale.md, paddingVertical: spacingScale.xxl },
});
