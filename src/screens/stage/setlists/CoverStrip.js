import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { Row } from '../../../components/ui/Stack';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { useWindowLayout } from '../../../hooks/useWindowLayout';

const COVER_SIZE = 47;

// Computed rather than measured, so that the first frame has every cover.
function useSlotCount() {
  const { gutter } = useAppearance();
  const { isSplit } = useWindowLayout();
  const { left, right } = useSafeAreaInsets();
  const paneWidth = (useWindowDimensions().width - left - right) / (isSplit ? 2 : 1);
  const cardWidth = Math.min(paneWidth - 2 * gutter, sizes.contentWidth);
  const innerWidth = cardWidth - 2 * (spacingScale.lg + sizes.outline);
  return Math.floor((innerWidth + spacingScale.sm) / (COVER_SIZE + spacingScale.sm));
}

/** As many covers of `titles` as fit in the featured card, then the count of the rest. */
export function CoverStrip({ titles }) {
  const styles = useStyles(createStyles);
  const slotCount = useSlotCount();
  const shownTitles = titles.length > slotCount ? titles.slice(0, slotCount - 1) : titles;
  return (
    <Row aria-hidden gap="sm">
      {shownTitles.map((title, index) => (
        <SongCover key={index} title={title} size={COVER_SIZE} />
      ))}
      {shownTitles.length < titles.length && (
        <View style={styles.overflow}>
          <AppText variant="captionStrong" allowFontScaling={false}>
            +{titles.length - shownTitles.length}
          </AppText>
        </View>
      )}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  overflow: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.outline,
  },
});
