import { router } from 'expo-router';

/** Goes back, or to the Jobs list when a link opened the screen and nothing is behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const PAYWALL_REASONS = ['jobLimit', 'format', 'clients', 'dashboard', 'signature', 'settings'] as const;

export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export function openPaywall(reason: PaywallReason): void {
  router.push({ pathname: '/paywall', params: { reason } });
}
