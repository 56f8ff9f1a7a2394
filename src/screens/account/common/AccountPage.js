import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Screen, ScreenBody } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Column } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useWindowLayout } from '../../../hooks/useWindowLayout';

const MAX_COLUMN_WIDTH = 420;

/** The frame of an account step: a headline above a narrow, scrolling form, or beside it in landscape. */
export function AccountPage({ icon, iconColor, title, message, headerAction, children }) {
  const { isLandscape } = useWindowLayout();
  const hasIcon = !useIsShortWindow() || isLandscape;
  const columnStyle = isLandscape ? styles.sideColumn : styles.stackedColumn;
  return (
    <Screen>
      <ScreenHeader>{headerAction}</ScreenHeader>
      <ScreenBody isWide={isLandscape}>
        <Column gap={isLandscape ? 'xxl' : 'lg'} style={isLandscape && styles.landscape}>
          <Column gap="sm" align="center" style={columnStyle}>
            {hasIcon && <IconCircle name={icon} color={iconColor} isLarge />}
            <AppText role="heading" variant="largeTitle" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          </Column>
          <Column gap="md" style={columnStyle}>
            {children}
          </Column>
        </Column>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stackedColumn: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  sideColumn: { flex: 1, maxWidth: MAX_COLUMN_WIDTH },
  landscape: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginVertical: 'auto',
    paddingBottom: spacingScale.xxxl,
  },
});
