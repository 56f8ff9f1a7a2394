import { PLANS } from '../../constants/plans';

export const NO_PURCHASES_MESSAGE = 'No purchases were found for this store account.';

export const describeCurrentPlan = (tier) => `You are on ${PLANS[tier].name}`;
