import { useCallback, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ContactPickResult, PhoneContact } from '@/adapters/pickers';
import { useAdapters } from '@/context/AdaptersContext';
import type { ClientFormValues } from '@/domain/forms/client';

const CONTACT_FIELDS = ['name', 'company', 'email', 'phone', 'address'] as const;

interface ContactImport {
  /** The result of the last import, or null before the first. */
  status: ContactPickResult['status'] | null;
  importContact(): Promise<void>;
}

/** Fills a client form from the phone's contacts. Typed text stays wherever the contact has no value. */
export function useContactImport({
  getValues,
  setValue,
}: Pick<UseFormReturn<ClientFormValues>, 'getValues' | 'setValue'>): ContactImport {
  const { contacts } = useAdapters();
  const [status, setStatus] = useState<ContactImport['status']>(null);
  const previousContact = useRef<PhoneContact | null>(null);
  const isPicking = useRef(false);

  const importContact = useCallback(async () => {
    if (isPicking.current) return;
    isPicking.current = true;
    const result = await contacts.pickContact().catch((): ContactPickResult => ({ status: 'unreadable' }));
    isPicking.current = false;
    setStatus(result.status);
    if (result.status !== 'picked') return;
    for (const field of CONTACT_FIELDS) {
      const typedText = getValues(field) === previousContact.current?.[field] ? '' : getValues(field);
      setValue(field, result.contact[field] || typedText, { shouldDirty: true, shouldValidate: true });
    }
    previousContact.current = result.contact;
  }, [contacts, getValues, setValue]);

  return { status, importContact };
}
