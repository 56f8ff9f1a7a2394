import { useEffect, useEffectEvent, useState } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Notice } from '../../../components/ui/Notice';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { useServices } from '../../../contexts/ServicesContext';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRequest } from '../hooks/useRequest';

export function VerificationCard() {
  const { appState } = useServices();
  const { reloadAccount, sendVerification } = useStoreActions('account');
  const { runRequest, pendingName, errorMessage } = useRequest();
  const [notice, setNotice] = useState(null);

  const checkVerification = () =>
    runRequest('check', async () => {
      const { isEmailVerified } = await reloadAccount();
      if (!isEmailVerified)
        setNotice({
          tone: 'warning',
          message: 'Not verified yet. Open the link in the e-mail first.',
        });
    });
  const resendLink = () =>
    runRequest('resend', async () => {
      await sendVerification();
      setNotice({ tone: 'success', message: 'A new link is on its way.' });
    });

  // The user returns from their mail app after opening the link.
  const handleForeground = useEffectEvent(checkVerification);
  useEffect(() => appState.observeForeground(() => handleForeground()), [appState]);

  return (
    <Card>
      <Row gap="md">
        <IconCircle name="mail-unread-outline" color="warning" />
        <Column isFlexible>
          <AppText role="heading" variant="bodyStrong">
            Verify your e-mail address
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Open the link we sent you. It proves that this account is yours.
          </AppText>
        </Column>
      </Row>
      {errorMessage ? (
        <Notice tone="error" message={errorMessage} />
      ) : (
        notice && <Notice {...notice} />
      )}
      <Row gap="sm" align="stretch">
        <Button
          label="Send again"
          variant="raised"
          isCompact
          isBusy={pendingName === 'resend'}
          style={FLEXIBLE}
          onPress={resendLink}
        />
        <Button
          label="I opened it"
          variant="tinted"
          isCompact
          isBusy={pendingName === 'check'}
          style={FLEXIBLE}
          onPress={checkVerification}
        />
      </Row>
    </Card>
  );
}
