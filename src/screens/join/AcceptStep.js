import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { getAccountName } from '../../lib/account/accountSchemas';
import { getErrorMessage } from '../../lib/errors';
import { StepLayout } from './StepLayout';

export function AcceptStep({ teacherName, studentName }) {
  const navigation = useNavigation();
  const { acceptInvite } = useStoreActions('invite');
  const { showToast } = useStoreActions('toasts');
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
    showToast({ message: `${teacherName} is now your teacher` });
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
      <CardList>
        <ListRow
          icon="eye"
          iconColor="accentSecondaryText"
          title="They will see"
          subtitle="For each lesson they assign: whether you have started or passed it, your best score, your number of attempts and when you last worked on it. Earlier results for that lesson count."
        />
        <ListRow
          icon="eye-off"
          iconColor="violet"
          title="They won’t see"
          subtitle="Your other lessons, your songs and setlists, your e-mail address or your phone number."
        />
        <ListRow
          icon="exit"
          iconColor="rose"
          title="You can leave at any time"
          subtitle="They keep the results they already have, and see nothing new."
        />
      </CardList>
      {accountName && (
        <AppText variant="caption" color="textSecondary" align="center">
          {`Signed in as ${accountName}`}
        </AppText>
      )}
    </StepLayout>
  );
}
