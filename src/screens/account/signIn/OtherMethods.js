import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Divider } from '../../../components/ui/Card';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { DeviceSignInButtons } from '../common/DeviceSignInButtons';
import { useSignInOptions } from '../hooks/useSignInOptions';

/** The methods that need no password. `onChooseCode` receives the channel, "email" or "phone". */
export function OtherMethods({ request, onChooseCode }) {
  const { canUsePhone } = useSignInOptions();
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
      <DeviceSignInButtons request={request} />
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
