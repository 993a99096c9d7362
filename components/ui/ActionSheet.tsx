import type { ReactNode } from 'react';

import { RowGroup } from './Card';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

type SheetAction = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'isDestructive'> & { onPress(): void };

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  /** Also called just before the chosen action runs. */
  onClose(): void;
}

/** The overflow menu, for rare and destructive actions. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <Row
            key={action.title}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
