import { AppText } from '../../../components/ui/AppText';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { radii, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { formatItemKey } from '../../../lib/stage/setlistItems';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** The song that follows, with the key and capo to prepare. `isStacked` suits the side of a wide dock. */
export function NextSong({ nextItem, isRequest, isStacked }) {
  const styles = useStyles(createStyles);
  const { isTablet } = useAppearance();
  const isLarge = isStacked && isTablet;
  const label = isRequest && nextItem ? 'Back to' : 'Next';
  const Layout = isStacked ? Column : Row;
  return (
    <Layout
      accessible
      testID="next-song"
      gap={isStacked ? undefined : 'sm'}
      style={isStacked ? FLEXIBLE : styles.strip}
    >
      <AppText variant="overline" color="textSecondary" {...LINE_PROPS} style={styles.fixed}>
        {label}
      </AppText>
      <AppText
        variant={isLarge ? 'largeTitle' : 'bodyStrong'}
        style={!isStacked && FLEXIBLE}
        {...LINE_PROPS}
      >
        {nextItem?.title ?? 'End of the set'}
      </AppText>
      {nextItem && (
        <AppText
          variant={isLarge ? 'title' : 'button'}
          color="accentText"
          {...LINE_PROPS}
          style={styles.fixed}
        >
          {formatItemKey(nextItem, { includesShapes: isStacked })}
        </AppText>
      )}
    </Layout>
  );
}

const createStyles = ({ colors }) => ({
  strip: {
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  fixed: { flexShrink: 0 },
});
