export const PRODUCT_IDS = { monthly: 'siteslip.pro.monthly', yearly: 'siteslip.pro.yearly' } as const;

export type BillingPeriod = keyof typeof PRODUCT_IDS;
