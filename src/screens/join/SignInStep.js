import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column } from '../../components/ui/Stack';
import { StepLayout } from '../../components/ui/StepLayout';
import { fontFamilies, maxFontScales } from '../../constants/tokens';
import { useStoreActions } from '../../contexts/StoresContext';
import { formatInviteCode } from '../../lib/student/inviteCodes';

export function SignInStep({ code }) {
  const navigation = useNavigation();
  const { discardInvite } = useStoreActions('invite');

  // A finished sign-in closes SignIn and the screens above it, so SignIn must be in the stack.
  function openCreateAccount() {
    navigation.navigate('SignIn');
    navigation.navigate('CreateAccount', { email: '' });
  }

  return (
    <StepLayout
      artwork={<IconCircle name="mail-open" color="accentSecondaryText" isLarge />}
      title="You have an invite"
      message="Sign in to see who it’s from. An account is free, and we keep your code until you’re back."
    >
      <Card isSelected>
        <Column align="center" gap="xs">
          <AppText variant="overline" color="accentText">
            Invite code
          </AppText>
          <AppText
            variant="display"
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.code}
          >
            {formatInviteCode(code)}
          </AppText>
        </Column>
      </Card>
      <Column gap="sm">
        <Button label="Sign in to continue" onPress={() => navigation.navigate('SignIn')} />
        <Button label="Create an account" variant="raised" onPress={openCreateAccount} />
        <Button label="Use another code" variant="plain" isCompact onPress={discardInvite} />
      </Column>
    </StepLayout>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: fontFamilies.mono, letterSpacing: 0 } });
