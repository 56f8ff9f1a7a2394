const SLOW_RESPONSE_MS = 4000;
const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const PRODUCTS = [
  { productId: 'strumcue_pro_monthly', price: '$3.99', period: 'month' },
  { productId: 'strumcue_premium_monthly', price: '$7.99', period: 'month' },
  { productId: 'strumcue_lifetime', price: '$129', period: null },
];

function getExpiryMs({ productId, purchasedAt }, purchaseState) {
  if (purchaseState === 'expired') return purchasedAt - SUBSCRIPTION_PERIOD_MS;
  if (PRODUCTS.find((product) => product.productId === productId).period === null) return null;
  const elapsedPeriodCount = Math.floor((Date.now() - purchasedAt) / SUBSCRIPTION_PERIOD_MS);
  return purchasedAt + (elapsedPeriodCount + 1) * SUBSCRIPTION_PERIOD_MS;
}

/**
 * A storeClient whose proofs only the emulator's verifier accepts. It keeps its purchases in
 * `controls` as `storePurchases`. Setting `purchaseOutcome` to "purchased" approves a pending one.
 */
export function createFakeStoreClient({ controls, createId }) {
  const getPurchases = () => controls.getState().storePurchases ?? [];
  const updatePurchases = (getChanges) =>
    controls.setState({
      storePurchases: getPurchases().map((purchase) => ({ ...purchase, ...getChanges(purchase) })),
    });

  function createProof(purchase) {
    const { purchaseState } = controls.getState();
    const status = purchaseState === 'expired' ? 'active' : purchaseState;
    const token = JSON.stringify({
      purchaseId: purchase.purchaseId,
      status: purchase.isPending ? 'pending' : status,
      expiresAt: getExpiryMs(purchase, purchaseState),
    });
    return { store: 'fake', productId: purchase.productId, token };
  }

  function purchaseProduct(productId) {
    const status = controls.getState().purchaseOutcome;
    if (status === 'failed') throw new Error('The control purchaseOutcome is "failed"');
    if (status === 'cancelled') return { status };
    const purchase = {
      purchaseId: createId(),
      productId,
      purchasedAt: Date.now(),
      isPending: status === 'pending',
      isFinished: false,
    };
    controls.setState({ storePurchases: [...getPurchases(), purchase] });
    return { status, proof: createProof(purchase) };
  }

  const simulateStore = (getResponse) => async (argument) => {
    const { store } = controls.getState();
    if (store === 'unreachable') throw new Error('The control store is "unreachable"');
    if (store === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return getResponse(argument);
  };

  return {
    getProducts: simulateStore(() => PRODUCTS),
    purchase: simulateStore(purchaseProduct),
    listPurchases: simulateStore(() => getPurchases().map(createProof)),
    async finishPurchase({ token }) {
      const { purchaseId } = JSON.parse(token);
      updatePurchases((purchase) => purchase.purchaseId === purchaseId && { isFinished: true });
    },
    observePurchases: (onChange) =>
      controls.subscribe((state, previousState) => {
        if (previousState.purchaseOutcome !== 'pending' || state.purchaseOutcome !== 'purchased')
          return;
        updatePurchases(() => ({ isPending: false }));
        onChange();
      }),
  };
}
