import type { ReactNode } from 'react';

import { ClientForm } from './ClientForm';
import { ClientsGate } from './ClientsGate';

/** `source` comes from the link. `contacts` starts with the phone's contact picker. */
export function NewClientScreen({ source }: { source?: string }): ReactNode {
  return (
    <ClientsGate staysOpen>
      <ClientForm startsWithImport={source === 'contacts'} />
    </ClientsGate>
  );
}
