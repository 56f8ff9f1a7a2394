import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { ScreenBody, ScreenFooter } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

const MAX_COLUMN_WIDTH = 440;

/** A headline above a narrow, scrolling column. An optional `footer` stays at the bottom. */
export function StepLayout({ artwork, title, message, footer, children }) {
  const hasArtwork = !useIsShortWindow();
  return (
    <>
      <ScreenBody>
        <Column gap="lg" style={styles.column}>
          <Column gap="sm" align="center">
            {hasArtwork && artwork}
            <AppText role="heading" variant={hasArtwork ? 'largeTitle' : 'title'} align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          </Column>
          {children}
        </Column>
      </ScreenBody>
      {footer && (
        <ScreenFooter>
          <Column gap="sm" style={styles.column}>
            {footer}
          </Column>
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
});
