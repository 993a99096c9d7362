import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { AccountEvent } from '@/services/accountEvents';

/** Calls the latest `listener` with each event of the open account. */
export function useAccountEvents(listener: (event: AccountEvent) => void): void {
  const { events } = useAccount();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => events.subscribe((event) => handleEvent(event)), [events]);
}
