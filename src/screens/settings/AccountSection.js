import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../contexts/StoresContext';
import { getAccountName, needsVerification } from '../../lib/account/accountSchemas';

function AccountRow() {
  const navigation = useNavigation();
  const { isConfigured } = useServices().serverLoader;
  const account = useAppStore('account', (state) => state.account);
  if (!isConfigured) {
    return (
      <ListRow
        icon="person-outline"
        iconColor="textSecondary"
        title="Accounts are not set up"
        subtitle="This version of Strumcue works on this device only."
      />
    );
  }
  if (!account) {
    return (
      <ListRow
        icon="person-outline"
        title="Sign in"
        subtitle="Keep your progress and plan"
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  const isUnverified = needsVerification(account);
  return (
    <ListRow
      icon={isUnverified ? 'mail-unread-outline' : 'person'}
      iconColor={isUnverified ? 'warning' : 'accentText'}
      title={isUnverified ? 'Verify your e-mail address' : 'Your account'}
      subtitle={getAccountName(account)}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

export function AccountSection() {
  return (
    <>
      <SectionLabel label="Account" />
      <CardList>
        <AccountRow />
      </CardList>
    </>
  );
}
