import { AppText } from '../../../components/ui/AppText';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { radii, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { formatItemKey } from '../../../lib/stage/setlistItems';
import { useGigLayout } from './useGigLayout';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** The song that follows, with the key and capo to prepare: a strip, or a column in a wide dock. */
export function NextSong({ nextItem, isRequest }) {
  const styles = useStyles(createStyles);
  const { isWide, isShort, isTablet } = useGigLayout();
  const Layout = isWide ? Column : Row;
  return (
    <Layout
      accessible
      testID="next-song"
      style={isWide ? FLEXIBLE : [styles.strip, isShort && styles.shortStrip]}
    >
      <AppText variant="overline" color="textSecondary" {...LINE_PROPS} style={styles.fixed}>
        {isRequest && nextItem ? 'Back to' : 'Next'}
      </AppText>
      <AppText
        variant={isTablet ? 'largeTitle' : 'bodyStrong'}
        style={!isWide && FLEXIBLE}
        {...LINE_PROPS}
      >
        {nextItem?.title ?? 'End of the set'}
      </AppText>
      {nextItem && (
        <AppText
          variant={isTablet ? 'title' : 'button'}
          color="accentText"
          {...LINE_PROPS}
          style={styles.fixed}
        >
          {formatItemKey(nextItem, { includesShapes: isTablet })}
        </AppText>
      )}
    </Layout>
  );
}

const createStyles = ({ colors, isTablet }) => ({
  strip: {
    gap: isTablet ? spacingScale.lg : spacingScale.sm,
    paddingHorizontal: isTablet ? spacingScale.lg : spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  shortStrip: { paddingVertical: spacingScale.xs },
  fixed: { flexShrink: 0 },
});
