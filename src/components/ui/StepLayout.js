import { StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { FeaturedCard } from './Card';
import { Headline } from './Headline';
import { ScreenBody, ScreenFooter } from './Screen';
import { Column } from './Stack';

const MAX_COLUMN_WIDTH = 420;
const MIN_PANEL_HEIGHT = 400;

/**
 * The body of one step of a flow: a headline above a narrow, scrolling form, or beside it in
 * landscape. An optional `footer` stays at the bottom of a phone, and follows the form otherwise.
 */
export function StepLayout({ artwork, title, message, footer, children }) {
  const { isTablet } = useAppearance();
  const { isSplit, isLandscape } = useWindowLayout();
  // The full headline would push the form behind the keyboard or the footer.
  const isCompact = useIsShortWindow() && !isLandscape;
  const hasFixedFooter = Boolean(footer) && !isTablet;
  const columnStyle = isLandscape ? styles.sideColumn : styles.stackedColumn;
  const hasPanel = isTablet && isLandscape;
  const HeadlinePanel = hasPanel ? FeaturedCard : Column;
  return (
    <>
      <ScreenBody isWide={isLandscape}>
        <Column
          gap={isCompact ? 'lg' : 'xl'}
          style={[isLandscape && styles.sideBySide, isSplit && styles.centered]}
        >
          <HeadlinePanel style={[styles.headline, columnStyle, hasPanel && styles.panel]}>
            {!isCompact && artwork}
            <Headline
              title={title}
              message={message}
              variant={isCompact ? 'title' : 'largeTitle'}
            />
          </HeadlinePanel>
          <Column gap="md" style={[columnStyle, hasPanel && styles.besidePanel]}>
            {children}
            {!hasFixedFooter && footer}
          </Column>
        </Column>
      </ScreenBody>
      {hasFixedFooter && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  stackedColumn: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  sideColumn: { flex: 1, maxWidth: MAX_COLUMN_WIDTH },
  sideBySide: { flexDirection: 'row', justifyContent: 'center', gap: spacingScale.xxxl },
  headline: { alignItems: 'center', gap: spacingScale.lg },
  panel: { minHeight: MIN_PANEL_HEIGHT, justifyContent: 'center' },
  besidePanel: { justifyContent: 'center' },
  centered: { marginVertical: 'auto', paddingBottom: spacingScale.xxxl },
});
