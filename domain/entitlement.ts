import { FORMAT_IDS, type FormatId } from './formats';
import type { Timestamp } from './primitives';
import { RuleError } from './ruleError';
import { getQualifiedTaxNumberProblem } from './taxNumber';

export const FREE_ACTIVE_JOB_LIMIT = 5;

/** The server's verification result. */
export interface Entitlement {
  productId: string | null;
  active: boolean;
  expiresAt: Timestamp | null;
  lastCheckedAt: Timestamp;
}

export interface Allowance {
  isPro: boolean;
  /** Null when there is no limit. */
  activeJobLimit: number | null;
  formatIds: readonly FormatId[];
  canUseSignatureAndSeal: boolean;
  canUseClients: boolean;
  canUseDashboard: boolean;
}

/** Decides what `entitlement` allows at `now`. */
export function getAllowance(entitlement: Entitlement | null, now: Date): Allowance {
  const hasExpired = entitlement?.expiresAt != null && Date.parse(entitlement.expiresAt) <= now.getTime();
  const isPro = entitlement !== null && entitlement.active && !hasExpired;
  return {
    isPro,
    activeJobLimit: isPro ? null : FREE_ACTIVE_JOB_LIMIT,
    formatIds: isPro ? FORMAT_IDS : ['intl_classic', 'jp_simple'],
    canUseSignatureAndSeal: isPro,
    canUseClients: isPro,
    canUseDashboard: isPro,
  };
}

export function canAddJob(allowance: Allowance, activeJobCount: number): boolean {
  return allowance.activeJobLimit === null || activeJobCount < allowance.activeJobLimit;
}

/** Returns why `formatId` cannot be used by an issuer with `taxNumber`, or null when it can. */
export function getFormatRestriction(
  formatId: FormatId,
  allowance: Allowance,
  taxNumber: string | null,
): 'formatLocked' | 'taxNumberRequired' | null {
  if (!allowance.formatIds.includes(formatId)) return 'formatLocked';
  const needsTaxNumber = formatId === 'jp_qualified_invoice' && getQualifiedTaxNumberProblem(taxNumber) === 'missing';
  return needsTaxNumber ? 'taxNumberRequired' : null;
}

export function assertFormatAllowed(formatId: FormatId, allowance: Allowance, taxNumber: string | null): void {
  if (!FORMAT_IDS.includes(formatId)) throw new RuleError('invalidInput', { formatId });
  const restriction = getFormatRestriction(formatId, allowance, taxNumber);
  if (restriction) throw new RuleError(restriction);
}

/** Returns `formatId`, or the free format of its family when it is restricted. */
export function resolveFormat(formatId: FormatId, allowance: Allowance, taxNumber: string | null): FormatId {
  if (!getFormatRestriction(formatId, allowance, taxNumber)) return formatId;
  return formatId.startsWith('jp_') ? 'jp_simple' : 'intl_classic';
}
