import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { CardList, FeaturedCard } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Column, Row } from '../../components/ui/Stack';
import { PLANS } from '../../constants/plans';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAppStore } from '../../contexts/StoresContext';
import { getAccountName, needsVerification } from '../../lib/account/accountSchemas';
import { describeProgressSync } from '../../lib/account/describeProgressSync';
import { useSignedInAccount } from './hooks/useSignedInAccount';
import { PasskeySection } from './profile/PasskeySection';
import { SignOutRow } from './profile/SignOutRow';
import { VerificationCard } from './profile/VerificationCard';

export function AccountScreen({ navigation }) {
  const account = useSignedInAccount();
  const { isTablet } = useAppearance();
  const tier = useAppStore('plan', (plan) => plan.tier);
  const sync = describeProgressSync(useAppStore('progressSync', (state) => state));
  return (
    <Screen>
      <ScreenHeader title="Account" />
      <ScreenBody isWide={isTablet}>
        <Column gap={isTablet ? 'xl' : 'md'} style={isTablet && styles.columns}>
          <Column gap="md" isFlexible={isTablet}>
            <FeaturedCard>
              <Row gap="md">
                <IconCircle name="person" />
                <Column isFlexible>
                  <AppText variant="overline" color="accentText">
                    Signed in as
                  </AppText>
                  <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
                    {getAccountName(account)}
                  </AppText>
                </Column>
              </Row>
            </FeaturedCard>
            {needsVerification(account) && <VerificationCard />}
            <SectionLabel label="On all your devices" />
            <CardList>
              <ListRow
                icon={sync.icon}
                iconColor={sync.color}
                title="Lesson progress"
                subtitle={sync.label}
              />
              <ListRow
                icon="sparkles-outline"
                iconColor="warning"
                title={`${PLANS[tier].name} plan`}
                subtitle={PLANS[tier].summary}
                onPress={() => navigation.navigate('Plans')}
              />
            </CardList>
          </Column>
          <Column gap="md" isFlexible={isTablet}>
            {!needsVerification(account) && <PasskeySection account={account} />}
            <SectionLabel label="Manage" />
            <CardList>
              <SignOutRow />
              <ListRow
                icon="trash-outline"
                iconColor="error"
                title="Delete account"
                titleColor="error"
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </CardList>
          </Column>
        </Column>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
