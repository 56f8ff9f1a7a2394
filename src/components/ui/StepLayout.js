import { StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from './AppText';
import { ScreenBody, ScreenFooter } from './Screen';
import { Column } from './Stack';

const MAX_COLUMN_WIDTH = 420;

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
  return (
    <>
      <ScreenBody isWide={isLandscape}>
        <Column
          gap={isLandscape ? 'xxl' : 'lg'}
          style={[isLandscape && styles.sideBySide, isSplit && styles.centered]}
        >
          <Column gap="sm" align="center" style={columnStyle}>
            {!isCompact && artwork}
            <AppText role="heading" variant={isCompact ? 'title' : 'largeTitle'} align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          </Column>
          <Column gap="md" style={columnStyle}>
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
  sideBySide: { flexDirection: 'row', justifyContent: 'center' },
  centered: { marginVertical: 'auto', paddingBottom: spacingScale.xxxl },
});
