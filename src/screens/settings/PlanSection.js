import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CardList, FeaturedCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Column, Row } from '../../components/ui/Stack';
import { PLANS } from '../../constants/plans';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { describeCurrentPlan, NO_PURCHASES_MESSAGE } from '../../lib/plans/planMessages';

function RestorePurchasesRow() {
  const { restorePurchases } = useStoreActions('plan');
  const { showToast } = useStoreActions('toasts');
  const [startRestore, isRestoring] = useBusyAction(async () => {
    const tier = await restorePurchases();
    showToast(
      tier === 'free'
        ? { message: NO_PURCHASES_MESSAGE, tone: 'error' }
        : { message: describeCurrentPlan(tier) },
    );
  });
  return (
    <CardList>
      <ListRow
        icon="refresh"
        title="Restore purchases"
        subtitle={isRestoring ? 'Asking your app store…' : 'For a plan that you already paid for'}
        onPress={startRestore}
      />
    </CardList>
  );
}

export function PlanSection() {
  const navigation = useNavigation();
  const { name, summary } = PLANS[useAppStore('plan', (plan) => plan.tier)];
  return (
    <>
      <FeaturedCard>
        <Row gap="md">
          <Column isFlexible>
            <AppText variant="overline" color="accentText">
              Your plan
            </AppText>
            <AppText variant="title">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          </Column>
          <Button label="See plans" isCompact onPress={() => navigation.navigate('Plans')} />
        </Row>
      </FeaturedCard>
      <RestorePurchasesRow />
    </>
  );
}
