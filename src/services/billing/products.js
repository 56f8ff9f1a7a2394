/** The same ids in both stores. The server derives the tier from them. */
export const PRODUCT_IDS_BY_TIER = {
  pro: 'strumcue_pro_monthly',
  premium: 'strumcue_premium_monthly',
  lifetime: 'strumcue_lifetime',
};
