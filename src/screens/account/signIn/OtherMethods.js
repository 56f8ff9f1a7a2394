import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Divider } from '../../../components/ui/Card';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { useStoreActions } from '../../../contexts/StoresContext';
import { RequestButton } from '../common/RequestButton';
import { useSignInOptions } from '../hooks/useSignInOptions';

/** The methods that need no password. `onChooseCode` receives the channel, "email" or "phone". */
export function OtherMethods({ request, onChooseCode }) {
  const { signInWithGoogle, signInWithPasskey } = useStoreActions('account');
  const { canUseGoogle, canUsePasskey, canUsePhone } = useSignInOptions();
  return (
    <Column gap="sm">
      <Row gap="md">
        <Column isFlexible>
          <Divider />
        </Column>
        <AppText variant="caption" color="textSecondary">
          or
        </AppText>
        <Column isFlexible>
          <Divider />
        </Column>
      </Row>
      {canUseGoogle && (
        <RequestButton
          request={request}
          name="google"
          label="Continue with Google"
          icon="logo-google"
          variant="raised"
          onPress={() => request.runRequest('google', signInWithGoogle)}
        />
      )}
      {canUsePasskey && (
        <RequestButton
          request={request}
          name="passkey"
          label="Use a passkey"
          icon="finger-print"
          variant="raised"
          onPress={() => request.runRequest('passkey', signInWithPasskey)}
        />
      )}
      <Row gap="sm" align="stretch">
        <Button
          label="E-mail a code"
          icon="mail-outline"
          variant="raised"
          isCompact
          style={FLEXIBLE}
          onPress={() => onChooseCode('email')}
        />
        {canUsePhone && (
          <Button
            label="Text a code"
            icon="chatbubble-outline"
            variant="raised"
            isCompact
            style={FLEXIBLE}
            onPress={() => onChooseCode('phone')}
          />
        )}
      </Row>
    </Column>
  );
}
