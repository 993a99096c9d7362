import { Contact, ContactField, requestPermissionsAsync, type ExistingAddress } from 'expo-contacts';

import type { Contacts, PhoneContact } from '../pickers';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.EMAILS,
  ContactField.PHONES,
  ContactField.ADDRESSES,
] as const;

function formatAddress({ street, city, region, postcode, country }: ExistingAddress): string {
  const locality = [city, region, postcode].filter(Boolean).join(' ');
  return [street, locality, country].filter(Boolean).join('\n');
}

async function readContact(contact: Contact): Promise<PhoneContact> {
  const { fullName, company, emails, phones, addresses } = await contact.getDetails(FIELDS);
  const address = addresses?.[0];
  return {
    name: fullName || company || '',
    company: company || null,
    email: emails?.[0]?.address || null,
    phone: phones?.[0]?.number || null,
    address: (address && formatAddress(address)) || null,
  };
}

export const deviceContacts: Contacts = {
  async pickContact() {
    if (!(await requestPermissionsAsync()).granted) return { status: 'denied' };
    const contact = await Contact.presentPicker();
    if (!contact) return { status: 'cancelled' };
    try {
      return { status: 'picked', contact: await readContact(contact) };
    } catch {
      // Under iOS limited access, the picker also lists contacts that the app may not read.
      return { status: 'unreadable' };
    }
  },
};
