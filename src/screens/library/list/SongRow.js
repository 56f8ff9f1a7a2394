import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { KeyBadge } from '../../../components/music/KeyBadge';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacingScale } from '../../../constants/tokens';
import { joinDetails } from '../../../lib/format';
import { getSoundingKey } from '../../../lib/music/songKeys';

export const SongRow = memo(function SongRow({ song, onOpenMenu }) {
  const navigation = useNavigation();
  const soundingKey = getSoundingKey(song);
  const details = joinDetails(song.artist, song.bpm && `${song.bpm} BPM`);
  const hasTrack = song.backingTrackId !== null;
  return (
    <Row testID="song-row">
      <Touchable
        accessibilityLabel={song.title}
        accessibilityHint={joinDetails(
          details,
          `Key ${soundingKey}`,
          hasTrack && 'Has a backing track',
        )}
        onPress={() => navigation.navigate('Studio', { songId: song.id })}
        onLongPress={() => onOpenMenu(song)}
        style={styles.song}
      >
        <SongCover title={song.title} size={sizes.button} />
        <Column isFlexible>
          <AppText testID="song-title" variant="bodyStrong" numberOfLines={2}>
            {song.title}
          </AppText>
          {details !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {details}
            </AppText>
          )}
        </Column>
        {hasTrack && <Icon name="headset" color="accentSecondaryText" size="sm" />}
        <KeyBadge musicalKey={soundingKey} />
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        accessibilityLabel={`Options for ${song.title}`}
        onPress={() => onOpenMenu(song)}
        style={styles.menu}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  song: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingVertical: spacingScale.md,
  },
  menu: { marginRight: -spacingScale.md },
});
