import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { LoadingIndicator } from '../../components/ui/LoadingIndicator';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScreenBody, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column } from '../../components/ui/Stack';
import { PLANS, TIERS } from '../../constants/plans';
import { useAppStore } from '../../contexts/StoresContext';
import { isHigherTier, recommendTier } from '../../lib/plans/entitlements';
import { formatPeriod, PlanOption } from './PlanOption';
import { PlansHeadline } from './PlansHeadline';
import { useCheckout } from './useCheckout';

/** `route.params` is the requirement of a PlanLimitError that led here, if there was one. */
export function PlansScreen({ route, navigation }) {
  const requirement = route.params ?? {};
  const currentTier = useAppStore('plan', (plan) => plan.tier);
  const [selectedTier, setSelectedTier] = useState(() => recommendTier(currentTier, requirement));
  const checkout = useCheckout(() => navigation.goBack());
  const findProduct = (tier) => checkout.products?.find((product) => product.tier === tier);
  const product = isHigherTier(selectedTier, currentTier) ? findProduct(selectedTier) : undefined;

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
      <ScreenBody>
        <PlansHeadline currentTier={currentTier} requirement={requirement} />
        <Column role="radiogroup" aria-label="Plans" gap="md">
          {TIERS.map((tier) => (
            <PlanOption
              key={tier}
              tier={tier}
              product={findProduct(tier)}
              isCurrent={tier === currentTier}
              isSelected={tier === selectedTier}
              onSelect={() => setSelectedTier(tier)}
            />
          ))}
        </Column>
      </ScreenBody>
      <ScreenFooter>
        {checkout.notice && <Notice {...checkout.notice} />}
        {checkout.pendingStep === 'products' && <LoadingIndicator label="Getting prices…" />}
        {product && (
          <>
            <Button
              label={`Get ${PLANS[selectedTier].name} for ${product.price} ${formatPeriod(product.period)}`}
              isBusy={checkout.pendingStep === 'purchase'}
              onPress={() => checkout.purchaseTier(selectedTier)}
            />
            <AppText variant="caption" color="textSecondary" align="center">
              {product.period
                ? `Renews every ${product.period}. Cancel any time.`
                : 'One payment. Nothing renews.'}
            </AppText>
          </>
        )}
        {!product && checkout.products && (
          <Button
            label={`Keep ${PLANS[currentTier].name}`}
            variant="raised"
            onPress={() => navigation.goBack()}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
