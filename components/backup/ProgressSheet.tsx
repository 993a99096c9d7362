import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { ProgressBar } from './ProgressBar';

/** Covers the app during long work, and cannot be dismissed. It is hidden while `progress` is null. */
export function ProgressSheet({ title, progress }: { title: string; progress: number | null }): ReactNode {
  if (progress === null) return null;
  return (
    <Sheet title={title} canSwipeToClose={false} onClose={() => undefined}>
      <ProgressBar label={title} progress={progress} />
    </Sheet>
  );
}
