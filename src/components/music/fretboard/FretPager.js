import { View } from 'react-native';
import { maxFontScales, radii, sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';

const TRACK_HEIGHT = 4;

/** Shows which of the neck's `pages` (see createNeckLayout) is in view, and scrolls to another. */
export function FretPager({ pages, currentLowFret, onSelectPage }) {
  const styles = useStyles(createStyles);
  return (
    <Row role="radiogroup" aria-label="Visible frets" gap="xs">
      {pages.map((page) => {
        const label = `Frets ${page.lowFret}–${page.highFret}`;
        const isCurrent = page.lowFret === currentLowFret;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isCurrent}
            accessibilityLabel={label}
            onPress={() => onSelectPage(page)}
            style={styles.target}
          >
            <View style={[styles.track, isCurrent && styles.currentTrack]} />
            <AppText
              variant="captionStrong"
              color={isCurrent ? 'text' : 'accentText'}
              align="center"
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
    gap: spacingScale.sm,
    paddingBottom: spacingScale.xs,
  },
  track: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: colors.outline },
  currentTrack: { backgroundColor: colors.textSecondary },
});
