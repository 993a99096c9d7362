import type { Contacts, PhoneContact } from '@/adapters/pickers';

import type { Simulation } from '../simulation';

export const SAMPLE_CONTACT: PhoneContact = {
  name: 'Sample Contact',
  company: 'Example Joinery',
  email: 'contact@example.com',
  phone: '+1 614 555 0142',
  address: '27 Mill Street\nColumbus, OH 43215',
};

export function createContacts(simulation: Simulation): Contacts {
  return {
    async pickContact() {
      const status = simulation.getSettings().contactOutcome;
      return status === 'picked' ? { status, contact: SAMPLE_CONTACT } : { status };
    },
  };
}
