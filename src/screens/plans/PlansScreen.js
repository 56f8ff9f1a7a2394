import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { Column } from '../../components/ui/Stack';
import { TIERS } from '../../constants/plans';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAppStore } from '../../contexts/StoresContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { isHigherTier, recommendTier } from '../../lib/plans/entitlements';
import { CheckoutActions } from './CheckoutActions';
import { PlanOption } from './PlanOption';
import { PlansHeadline } from './PlansHeadline';
import { useCheckout } from './useCheckout';

/** `route.params` is the requirement of a PlanLimitError that led here, if there was one. */
export function PlansScreen({ route, navigation }) {
  const { isTablet, isTextCrowded } = useAppearance();
  const { isLandscape } = useWindowLayout();
  const isCompact = (useIsShortWindow() && !isTablet) || isTextCrowded;
  const requirement = route.params ?? {};
  const { tier: currentTier, expiresAt } = useAppStore('plan', (plan) => plan.entitlement);
  const [selectedTier, setSelectedTier] = useState(() => recommendTier(currentTier, requirement));
  const checkout = useCheckout(() => navigation.goBack());
  const findProduct = (tier) => checkout.products?.find((product) => product.tier === tier);
  // Offering a purchase while an earlier one is unsettled would invite a second charge.
  const canBuy =
    isHigherTier(selectedTier, currentTier) &&
    !checkout.isUnconfirmed &&
    !checkout.isAwaitingApproval;

  const headline = (
    <PlansHeadline currentTier={currentTier} requirement={requirement} isCompact={isCompact} />
  );
  const options = (
    <Column
      role="radiogroup"
      aria-label="Plans"
      gap={isCompact ? 'sm' : 'md'}
      style={isTablet && styles.grid}
    >
      {TIERS.map((tier) => (
        <PlanOption
          key={tier}
          tier={tier}
          product={findProduct(tier)}
          isCurrent={tier === currentTier}
          expiresAt={tier === currentTier ? expiresAt : null}
          isSelected={tier === selectedTier}
          isCompact={isCompact}
          style={isTablet && (isLandscape ? styles.quarter : styles.half)}
          onSelect={() => setSelectedTier(tier)}
        />
      ))}
    </Column>
  );
  const hasOptionsPane = isLandscape && !isTablet;

  return (
    <Screen>
      <ScreenHeader isModal>
        <Button
          label="Restore purchases"
          variant="plain"
          isCompact
          isBusy={checkout.pendingStep === 'restore'}
          onPress={checkout.restorePurchases}
        />
      </ScreenHeader>
      <SplitPanes secondPane={hasOptionsPane && <ScreenBody>{options}</ScreenBody>}>
        <ScreenBody isWide={isTablet}>
          <Column
            gap={isCompact ? 'md' : 'xl'}
            style={(isTablet || hasOptionsPane) && styles.centered}
          >
            {headline}
            {!hasOptionsPane && options}
          </Column>
        </ScreenBody>
        <CheckoutActions
          checkout={checkout}
          product={canBuy ? findProduct(selectedTier) : undefined}
          currentTier={currentTier}
          onClose={() => navigation.goBack()}
        />
      </SplitPanes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { marginVertical: 'auto' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Each basis leaves room for the gaps, and flexGrow fills the rest of the row.
  quarter: { flexBasis: '22%', flexGrow: 1 },
  half: { flexBasis: '45%', flexGrow: 1 },
});
