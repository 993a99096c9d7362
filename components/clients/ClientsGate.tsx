import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { PaywallOffer } from '@/components/paywall/PaywallOffer';
import { useAllowance } from '@/hooks/useAllowance';

interface ClientsGateProps extends PropsWithChildren {
  /** Keeps `children` through a lapse once they are shown, so that a form does not lose its text. */
  staysOpen?: boolean;
}

/** Shows the paywall in place of `children` while the account cannot use clients. */
export function ClientsGate({ staysOpen, children }: ClientsGateProps): ReactNode {
  const { canUseClients } = useAllowance();
  const [hasOpened, setHasOpened] = useState(canUseClients);
  if (canUseClients && !hasOpened) setHasOpened(true);
  return canUseClients || (staysOpen && hasOpened) ? children : <PaywallOffer reason="clients" />;
}
