import {
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  Type,
  VerificationException,
} from '@apple/app-store-server-library';

// App Review buys in the sandbox. The other two environments skip the signature check.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
// Certificates are checked at the signing date, so that a stored proof stays verifiable. What is
// granted comes from Apple's API and never from the proof alone.
const ENABLE_ONLINE_CHECKS = false;
const STATUSES_BY_APPLE_STATUS = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'active',
  [Status.REVOKED]: 'refunded',
};

/** Returns the payload of `signedTransaction`, or null if it is not valid for this app and environment. */
async function decodeTransaction(signedTransaction, dataVerifier) {
  try {
    return await dataVerifier.verifyAndDecodeTransaction(signedTransaction);
  } catch (error) {
    if (error instanceof VerificationException) return null;
    throw error;
  }
}

async function readSubscription({ originalTransactionId }, { apiClient, dataVerifier }) {
  const { data: groups } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
  const latest = groups
    .flatMap(({ lastTransactions }) => lastTransactions)
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest) throw new Error('The App Store returned no status for originalTransactionId');

  const transaction = await dataVerifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const renewal =
    latest.status === Status.BILLING_GRACE_PERIOD
      ? await dataVerifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)
      : null;
  return {
    transaction,
    status: STATUSES_BY_APPLE_STATUS[latest.status] ?? 'expired',
    expiresAt: renewal?.gracePeriodExpiresDate ?? transaction.expiresDate,
  };
}

async function readOneTimePurchase({ transactionId }, { apiClient, dataVerifier }) {
  const { signedTransactionInfo } = await apiClient.getTransactionInfo(transactionId);
  const transaction = await dataVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
  return { transaction, status: 'active', expiresAt: null };
}

// A transaction signed before a refund or a renewal stays valid, so the current one is fetched.
async function readCurrentState(submitted, connection) {
  const readPurchase =
    submitted.type === Type.AUTO_RENEWABLE_SUBSCRIPTION ? readSubscription : readOneTimePurchase;
  const { transaction, status, expiresAt } = await readPurchase(submitted, connection).catch(
    (error) => {
      // APIException has no message of its own.
      if (!(error instanceof APIException)) throw error;
      throw new Error(
        `The App Store returned status ${error.httpStatusCode} (apiError ${error.apiError})`,
      );
    },
  );
  return {
    status: transaction.revocationDate ? 'refunded' : status,
    purchaseId: `${submitted.environment}:${submitted.originalTransactionId}`,
    productId: transaction.productId,
    expiresAt,
  };
}

/** Returns a store verifier (see checkProof.js). `rootCertificates` are DER certificates in base64. */
export function createAppStoreVerifier({
  bundleId,
  appAppleId,
  rootCertificates,
  createApiClient,
}) {
  const roots = rootCertificates.map((certificate) => Buffer.from(certificate, 'base64'));
  const connections = ENVIRONMENTS.map((environment) => ({
    dataVerifier: new SignedDataVerifier(
      roots,
      ENABLE_ONLINE_CHECKS,
      environment,
      bundleId,
      appAppleId,
    ),
    apiClient: createApiClient(environment),
  }));

  return async ({ token }) => {
    for (const connection of connections) {
      const submitted = await decodeTransaction(token, connection.dataVerifier);
      if (submitted) return readCurrentState(submitted, connection);
    }
    return { status: 'invalid' };
  };
}
