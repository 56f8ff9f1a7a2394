import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Screen, ScreenBody } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Column } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';

const MAX_FORM_WIDTH = 420;
// In a shorter window the icon would push the first field behind the keyboard.
const MIN_HEIGHT_FOR_ICON = 700;

/** The frame of a sign-in step: a headline above a narrow, scrolling form. */
export function AccountPage({ icon, iconColor, title, message, headerAction, children }) {
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <Screen>
      <ScreenHeader>{headerAction}</ScreenHeader>
      <ScreenBody>
        <Column gap="md" style={styles.form}>
          <Column gap="sm" align="center" style={styles.headline}>
            {hasIcon && <IconCircle name={icon} color={iconColor} isLarge />}
            <AppText role="heading" variant="largeTitle" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          </Column>
          {children}
        </Column>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  headline: { paddingBottom: spacingScale.xs },
});
