import type { ClientInput } from '@/domain/forms/client';
import type { LineItemInput } from '@/domain/forms/lineItem';
import type { BusinessProfile } from '@/domain/forms/profile';
import type { Language } from '@/domain/languages';

export interface SampleJob {
  title: string;
  notes?: string;
  lineItems: LineItemInput[];
}

export interface SampleBusiness {
  profile: BusinessProfile;
  language: Language;
  /** Six clients. The first one has the job in progress. */
  clients: ClientInput[];
  /** Eight jobs. The first five are, in order, in progress, quoted twice, overdue and invoiced. */
  jobs: SampleJob[];
}

export function createLine(
  description: string,
  quantity: string,
  unit: string,
  unitPrice: string,
  taxRate: string,
  discountPercent?: string,
): LineItemInput {
  const discountType = discountPercent ? 'percent' : 'none';
  return { description, quantity, unit, unitPrice, taxRate, discountType, discountValue: discountPercent ?? '0' };
}

export function createClient(name: string, address: string, email: string, phone: string): ClientInput {
  return { name, address, email, phone, company: null, taxNumber: null, notes: null };
}
