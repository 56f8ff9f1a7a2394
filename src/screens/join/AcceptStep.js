import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { Notice } from '../../components/ui/Notice';
import { Column, Row } from '../../components/ui/Stack';
import { StepLayout } from '../../components/ui/StepLayout';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { getAccountName } from '../../lib/account/accountSchemas';
import { getErrorMessage } from '../../lib/errors';

const TERMS = [
  {
    icon: 'eye',
    color: 'accentSecondaryText',
    title: 'They will see',
    text: 'Your status, best score, attempts and last activity in each lesson they assign, including results from before.',
  },
  {
    icon: 'eye-off',
    color: 'violet',
    title: 'They won’t see',
    text: 'Your other lessons, songs, setlists, e-mail address or phone number.',
  },
  {
    icon: 'exit',
    color: 'rose',
    title: 'You can leave any time',
    text: 'They keep the results they already have, and see nothing new.',
  },
];

function TermsCard() {
  return (
    <Card>
      {TERMS.map(({ icon, color, title, text }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconCircle name={icon} color={color} />
          <Column isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {text}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function AcceptStep({ teacherName, studentName }) {
  const navigation = useNavigation();
  const { acceptInvite } = useStoreActions('invite');
  const accountName = useAppStore('account', ({ account }) => account && getAccountName(account));
  const [errorMessage, setErrorMessage] = useState(null);

  const [joinTeacher, isJoining] = useBusyAction(async () => {
    setErrorMessage(null);
    try {
      await acceptInvite();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return;
    }
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Learn' });
  });

  return (
    <StepLayout
      artwork={<Avatar name={teacherName} isLarge />}
      title={`Learn with ${teacherName}`}
      message={`They invited you as ${studentName}. The lessons they assign will appear in Learn.`}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button label="Accept and join" isBusy={isJoining} onPress={joinTeacher} />
        </>
      }
    >
      <TermsCard />
      {accountName && (
        <AppText variant="caption" color="textSecondary" align="center">
          {`Signed in as ${accountName}`}
        </AppText>
      )}
    </StepLayout>
  );
}
