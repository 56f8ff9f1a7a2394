import { memo } from 'react';
import { View } from 'react-native';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { ListRow } from '../../../components/ui/ListRow';
import { radii, sizes } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { joinDetails } from '../../../lib/format';
import { formatAccidentals } from '../../../lib/music/notes';
import { getSoundingKey } from '../../../lib/music/songKeys';

const MARK_DIAMETER = 28;

/** `selectionIndex` is the song's index among the selected songs, or -1. */
export const SelectableSongRow = memo(function SelectableSongRow({
  song,
  selectionIndex,
  isInSetlist,
  onToggle,
}) {
  const styles = useStyles(createStyles);
  const isSelected = selectionIndex >= 0;
  const mark = (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && (
        <AppText variant="captionStrong" color="onAccent" allowFontScaling={false}>
          {selectionIndex + 1}
        </AppText>
      )}
    </View>
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={<SongCover title={song.title} size={sizes.touchTarget} />}
      title={song.title}
      subtitle={joinDetails(
        formatAccidentals(getSoundingKey(song)),
        song.artist,
        isInSetlist && 'Already in this setlist',
      )}
      trailing={mark}
      onPress={() => onToggle(song.id)}
    />
  );
});

const createStyles = ({ colors }) => ({
  mark: {
    minWidth: MARK_DIAMETER,
    height: MARK_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
});
