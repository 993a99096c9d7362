import type { ReactNode } from 'react';

import { Teaser } from '@/components/paywall/Teaser';
import { useAllowance } from '@/hooks/useAllowance';

import { DashboardIllustration } from './DashboardIllustration';
import { RevenueReport } from './RevenueReport';

export function DashboardScreen(): ReactNode {
  if (useAllowance().canUseDashboard) return <RevenueReport />;
  return (
    <Teaser feature="dashboard">
      <DashboardIllustration />
    </Teaser>
  );
}
