import { useWindowDimensions } from 'react-native';
import { KeyBadge } from '../../../components/music/KeyBadge';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { maxFontScales, radii, sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { joinDetails } from '../../../lib/format';
import { formatItemKey, formatItemLength } from '../../../lib/stage/setlistItems';

export function EntryRow({ item, index, isDragging, handle, onOpen }) {
  const styles = useStyles(createStyles);
  const { title, song, entry, status } = item;
  const { isNarrow } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  // The cover gives its room to the title.
  const hasCover = !isNarrow && fontScale <= maxFontScales.compact;
  const isPlayable = status === 'playable';
  return (
    <Row style={[styles.row, isDragging && styles.dragging]}>
      <Touchable
        accessibilityLabel={`${index + 1}. ${title}`}
        accessibilityHint={joinDetails(formatItemKey(item), entry.notes)}
        onPress={() => onOpen(item.id)}
        style={styles.entry}
      >
        <AppText
          variant="captionStrong"
          color="textSecondary"
          align="center"
          isTabular
          style={styles.position}
        >
          {index + 1}
        </AppText>
        {hasCover && <SongCover title={title} size={sizes.iconCircle} />}
        <Column isFlexible style={styles.text}>
          <AppText
            testID="entry-title"
            variant="bodyStrong"
            color={song ? 'text' : 'textSecondary'}
            numberOfLines={1}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color={isPlayable ? 'textSecondary' : 'warning'}
            numberOfLines={1}
          >
            {formatItemLength(item)}
            {entry.notes ? (
              <>
                {' · '}
                <AppText variant="caption" color="accentSecondaryText">
                  {entry.notes}
                </AppText>
              </>
            ) : null}
          </AppText>
        </Column>
        {song?.backingTrackId && <Icon name="headset" color="accentSecondaryText" size="sm" />}
        {item.hasChords && <KeyBadge musicalKey={item.soundingKey} />}
      </Touchable>
      {handle}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  row: { borderRadius: radii.card, borderWidth: sizes.outline, borderColor: colors.transparent },
  dragging: { borderColor: colors.accent, backgroundColor: colors.surfaceElevated },
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingVertical: spacingScale.sm + 2,
    paddingLeft: spacingScale.xs,
  },
  position: { minWidth: spacingScale.xl },
  text: { paddingLeft: spacingScale.xs },
});
