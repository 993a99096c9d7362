import { useState, type ReactNode } from 'react';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useLocalization } from '@/context/LocalizationContext';
import type { Stroke } from '@/domain/signature';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { PlacementToggles } from './PlacementToggles';
import { SealSection } from './SealSection';
import { SignatureSection } from './SignatureSection';

/** The signature and the seal are saved separately, and leaving asks once if either is unsaved. */
export function SignatureForm(): ReactNode {
  const { t } = useLocalization();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isSealTextEdited, setIsSealTextEdited] = useState(false);
  const leaveGuard = useLeaveGuard(strokes.length > 0 || isSealTextEdited);
  return (
    <>
      <ScrollBody>
        <SignatureSection strokes={strokes} onStrokesChange={setStrokes} />
        <SealSection onTextEdited={setIsSealTextEdited} />
        <PlacementToggles />
      </ScrollBody>
      {leaveGuard.isAsking && (
        <DiscardSheet
          body={isSealTextEdited ? undefined : t('signature.pad.unsaved')}
          onDiscard={leaveGuard.confirmLeave}
          onKeepEditing={leaveGuard.cancelLeave}
        />
      )}
    </>
  );
}
