import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { LoadingIndicator } from '../../components/ui/LoadingIndicator';
import { Notice } from '../../components/ui/Notice';
import { ScreenFooter } from '../../components/ui/Screen';
import { PLANS } from '../../constants/plans';
import { formatPeriod } from './PlanOption';

function describeTerms({ period }, currentTier) {
  if (period) return `Renews every ${period}. Cancel any time.`;
  if (currentTier === 'free') return 'One payment. Nothing renews.';
  return `One payment. Cancel ${PLANS[currentTier].name} in your app store afterwards, or it keeps renewing.`;
}

/** The footer of Plans, for a `checkout` of useCheckout. `product` is undefined if nothing can be bought. */
export function CheckoutActions({ checkout, product, currentTier, onClose }) {
  return (
    <ScreenFooter>
      {checkout.notice && <Notice {...checkout.notice} />}
      {checkout.pendingStep === 'products' && <LoadingIndicator label="Getting prices…" />}
      {checkout.isUnconfirmed && <Button label="Check again" onPress={checkout.restorePurchases} />}
      {product && (
        <>
          <Button
            label={`Get ${PLANS[product.tier].name} for ${product.price} ${formatPeriod(product.period)}`}
            isBusy={checkout.pendingStep === 'purchase'}
            onPress={() => checkout.purchaseTier(product.tier)}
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
          onPress={onClose}
        />
      )}
    </ScreenFooter>
  );
}
