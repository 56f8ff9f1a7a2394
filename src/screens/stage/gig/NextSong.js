import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { maxFontScales } from '../../../constants/tokens';
import { formatItemKey } from '../../../lib/stage/setlistItems';
import { useGig } from './GigContext';
import { useGigLayout } from './useGigLayout';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.compact };

/** The song that follows, with the key and capo to prepare. A phone has room for two lines. */
export function NextSong() {
  const { nextItem, isRequest } = useGig();
  const { isTablet, isLandscape, isNarrow } = useGigLayout();
  const isLarge = isTablet && isLandscape;
  const label = (
    <AppText variant="overline" color="textSecondary" {...LINE_PROPS} style={styles.label}>
      {isRequest && nextItem ? 'Back to' : 'Next'}
    </AppText>
  );
  const titleVariant = isLarge ? 'largeTitle' : 'title';
  const title = (
    <AppText variant={isTablet ? titleVariant : 'bodyStrong'} {...LINE_PROPS}>
      {nextItem?.title ?? 'End of the set'}
    </AppText>
  );
  const phoneKeyVariant = isNarrow ? 'captionStrong' : 'button';
  const key = nextItem && (
    <AppText
      variant={isTablet ? 'title' : phoneKeyVariant}
      color="accentText"
      {...LINE_PROPS}
      style={!isTablet && FLEXIBLE}
    >
      {formatItemKey(nextItem, { includesShapes: isLarge })}
    </AppText>
  );
  return (
    <Column accessible isFlexible testID="next-song">
      {isTablet ? (
        label
      ) : (
        <Row gap="sm">
          {label}
          {key}
        </Row>
      )}
      {title}
      {isTablet && key}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 0 } });
