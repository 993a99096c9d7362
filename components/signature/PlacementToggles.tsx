import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocalization } from '@/context/LocalizationContext';
import { usePlacementToggle, useBranding } from '@/hooks/useBranding';

const TOGGLES = ['signOnEstimate', 'signOnInvoice', 'sealOnEstimate', 'sealOnInvoice'] as const;

export function PlacementToggles(): ReactNode {
  const { t } = useLocalization();
  const branding = useBranding();
  const setToggle = usePlacementToggle();
  return (
    <Section title={t('signature.placement.heading')}>
      <RowGroup>
        {TOGGLES.map((toggle) => (
          <SwitchRow
            key={toggle}
            title={t(`signature.placement.${toggle}`)}
            isOn={branding[toggle]}
            onChange={(isOn) => setToggle(toggle, isOn)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
