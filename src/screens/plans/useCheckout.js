import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { getErrorMessage } from '../../lib/errors';
import { describeCurrentPlan, NO_PURCHASES_MESSAGE } from '../../lib/plans/planMessages';

const NOTICES_BY_PURCHASE_STATUS = {
  pending: {
    tone: 'info',
    message: 'Your purchase is waiting for approval. Your plan changes once it goes through.',
  },
  cancelled: { tone: 'info', message: 'The purchase was cancelled. You were not charged.' },
};

/**
 * Loads the store's products and runs a purchase or a restore. `pendingStep` is "products",
 * "purchase", "restore" or null. `notice` holds the props of a Notice. `isUnconfirmed` means
 * that the server has yet to verify a purchase. Calls `onUpgraded` on success.
 */
export function useCheckout(onUpgraded) {
  const navigation = useNavigation();
  const planActions = useStoreActions('plan');
  const { showToast } = useStoreActions('toasts');
  const [products, setProducts] = useState(null);
  const [attemptCount, setAttemptCount] = useState(1);
  const [status, setStatus] = useState({ pendingStep: 'products', notice: null });

  // A pending or unconfirmed purchase can complete while its notice is on screen.
  const currentTier = useAppStore('plan', (plan) => plan.tier);
  const [noticeTier, setNoticeTier] = useState(currentTier);
  if (currentTier !== noticeTier) {
    setNoticeTier(currentTier);
    if (products) setStatus({ pendingStep: status.pendingStep, notice: null });
  }

  useEffect(() => {
    function retryLoading() {
      setStatus({ pendingStep: 'products', notice: null });
      setAttemptCount(attemptCount + 1);
    }
    planActions.getProducts().then(
      (loadedProducts) => {
        setProducts(loadedProducts);
        setStatus({ pendingStep: null, notice: null });
      },
      (error) =>
        setStatus({
          pendingStep: null,
          notice: {
            tone: 'warning',
            message: getErrorMessage(error),
            action: { label: 'Try again', onPress: retryLoading },
          },
        }),
    );
  }, [attemptCount, planActions]);

  async function runStep(pendingStep, getNotice) {
    if (status.pendingStep) return;
    setStatus({ pendingStep, notice: null });
    try {
      setStatus({ pendingStep: null, notice: await getNotice() });
    } catch (error) {
      const isUnconfirmed = error.code === 'verification-failed';
      const tone = isUnconfirmed ? 'warning' : 'error';
      setStatus({
        pendingStep: null,
        isUnconfirmed,
        notice: { tone, message: getErrorMessage(error) },
      });
    }
  }

  function finishUpgrade(tier) {
    showToast({ message: describeCurrentPlan(tier) });
    // A slow purchase can finish after the user has closed the screen.
    if (navigation.isFocused()) onUpgraded();
    return null;
  }

  return {
    ...status,
    products,
    isAwaitingApproval: status.notice === NOTICES_BY_PURCHASE_STATUS.pending,
    purchaseTier: (tier) =>
      runStep('purchase', async () => {
        const purchaseStatus = await planActions.purchaseTier(tier);
        return purchaseStatus === 'purchased'
          ? finishUpgrade(tier)
          : NOTICES_BY_PURCHASE_STATUS[purchaseStatus];
      }),
    restorePurchases: () =>
      runStep('restore', async () => {
        const tier = await planActions.restorePurchases();
        return tier === 'free'
          ? { tone: 'info', message: NO_PURCHASES_MESSAGE }
          : finishUpgrade(tier);
      }),
  };
}
