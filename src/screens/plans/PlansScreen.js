import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { LoadingIndicator } from '../../components/ui/LoadingIndicator';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScreenBody, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column } from '../../components/ui/Stack';
import { PLANS, TIERS } from '../../constants/plans';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAppStore } from '../../contexts/StoresContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { isHigherTier, recommendTier } from '../../lib/plans/entitlements';
import { formatPeriod, PlanOption } from './PlanOption';
import { PlansHeadline } from './PlansHeadline';
import { useCheckout } from './useCheckout';

function describeTerms({ period }, currentTier) {
  if (period) return `Renews every ${period}. Cancel any time.`;
  if (currentTier === 'free') return 'One payment. Nothing renews.';
  return `One payment. Cancel ${PLANS[currentTier].name} in your app store afterwards, or it keeps renewing.`;
}

/** `route.params` is the requirement of a PlanLimitError that led here, if there was one. */
export function PlansScreen({ route, navigation }) {
  const { isTablet } = useAppearance();
  const { isLandscape } = useWindowLayout();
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
  const product = canBuy ? findProduct(selectedTier) : undefined;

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
      <ScreenBody isWide={isTablet}>
        <Column gap="md" style={isTablet && styles.centered}>
          <PlansHeadline currentTier={currentTier} requirement={requirement} />
          <Column role="radiogroup" aria-label="Plans" gap="md" style={isTablet && styles.grid}>
            {TIERS.map((tier) => (
              <PlanOption
                key={tier}
                tier={tier}
                product={findProduct(tier)}
                isCurrent={tier === currentTier}
                expiresAt={tier === currentTier ? expiresAt : null}
                isSelected={tier === selectedTier}
                style={isTablet && (isLandscape ? styles.quarter : styles.half)}
                onSelect={() => setSelectedTier(tier)}
              />
            ))}
          </Column>
        </Column>
      </ScreenBody>
      <ScreenFooter>
        {checkout.notice && <Notice {...checkout.notice} />}
        {checkout.pendingStep === 'products' && <LoadingIndicator label="Getting prices…" />}
        {checkout.isUnconfirmed && (
          <Button label="Check again" onPress={checkout.restorePurchases} />
        )}
        {product && (
          <>
            <Button
              label={`Get ${PLANS[selectedTier].name} for ${product.price} ${formatPeriod(product.period)}`}
              isBusy={checkout.pendingStep === 'purchase'}
              onPress={() => checkout.purchaseTier(selectedTier)}
            />
            <AppText variant="caption" color="textSecondary" align="center">
              {describeTerms(product, currentTier)}
            </AppText>
          </>
        )}
        {!product && !checkout.isUnconfirmed && checkout.products && (
          <Button
            label={checkout.isAwaitingApproval ? 'Done' : `Keep ${PLANS[currentTier].name}`}
            variant="raised"
            onPress={() => navigation.goBack()}
          />
        )}
      </ScreenFooter>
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
