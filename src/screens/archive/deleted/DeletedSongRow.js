import { StyleSheet } from 'react-native';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useHasRowCover } from '../../../hooks/useHasRowCover';
import { formatCount, joinDetails } from '../../../lib/format';

const WARNING_DAY_COUNT = 3;

export function DeletedSongRow({ song, remainingDayCount, onRestore, onErase }) {
  const hasCover = useHasRowCover();
  return (
    <Row testID="deleted-song-row" gap="md" style={styles.row}>
      {hasCover && <SongCover title={song.title} size={sizes.touchTarget} />}
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {song.title}
        </AppText>
        <AppText
          variant="caption"
          color={remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'textSecondary'}
          numberOfLines={2}
        >
          {joinDetails(`${formatCount(remainingDayCount, 'day')} left`, song.artist)}
        </AppText>
      </Column>
      <Row style={styles.actions}>
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${song.title}`}
          variant="tinted"
          isCompact
          onPress={() => onRestore(song)}
        />
        <IconButton
          icon="trash-outline"
          accessibilityLabel={`Erase ${song.title}`}
          onPress={() => onErase([song])}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacingScale.md },
  actions: { marginRight: -spacingScale.sm },
});
