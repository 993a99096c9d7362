import { router } from 'expo-router';

import type { DocumentTarget } from '@/db/preview';

/** Goes back, or to the Jobs list when a link opened the screen and nothing is behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const PAYWALL_REASONS = ['jobLimit', 'format', 'clients', 'dashboard', 'signature', 'settings'] as const;

export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export function openPaywall(reason: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}

// `navigate`, unlike `push`, opens one screen on a double tap.
export function openJob(jobId: string): void {
  router.navigate({ pathname: '/jobs/[jobId]', params: { jobId } });
}

export function openJobEditor(jobId: string): void {
  router.navigate({ pathname: '/jobs/[jobId]/edit', params: { jobId } });
}

export function openDocument({ kind, ...params }: DocumentTarget): void {
  router.navigate({ pathname: `/jobs/[jobId]/${kind}`, params });
}
