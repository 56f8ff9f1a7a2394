import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconCircle } from '../../../components/ui/IconCircle';
import { FLEXIBLE } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { Tile } from '../common/Tile';

/** Starts and stops `audio`. `audioKey` is unique among the sounds of one `player`. */
export function SoundButton({ label, audio, audioKey, player }) {
  const isPlaying = player.playingKey === audioKey;
  return (
    <Tile
      tint={isPlaying && 'accentSecondaryText'}
      accessibilityLabel={`${isPlaying ? 'Stop' : 'Play'}: ${label}`}
      onPress={() => player.toggleAudio(audio, audioKey)}
      style={styles.button}
    >
      <IconCircle name={isPlaying ? 'stop' : 'play'} color="accentSecondaryText" />
      <AppText variant="bodyStrong" style={FLEXIBLE}>
        {label}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'row', gap: spacingScale.md } });
