import { getBranding, setBrandingToggle } from '@/db/branding';
import type { Branding, BrandingToggles } from '@/domain/branding';

import { useAccountAction } from './useAccountAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useBranding(): Branding {
  return useDatabaseQuery(['branding'], getBranding);
}

export function usePlacementToggle(): (toggle: keyof BrandingToggles, isOn: boolean) => void {
  const runAction = useAccountAction();
  return (toggle, isOn) => void runAction(({ database }) => setBrandingToggle(database, toggle, isOn));
}
