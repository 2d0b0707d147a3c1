import type { ReactNode } from 'react';

import { CardGroup } from './Card';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'icon' | 'leading' | 'title' | 'subtitle' | 'isDestructive' | 'isDisabled'
> {
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  actions: SheetAction[];
  /** Also called before an action runs. */
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <CardGroup>
        {actions.map((action, index) => (
          <ListRow key={index} {...action} onPress={() => runAction(action)} />
        ))}
      </CardGroup>
    </Sheet>
  );
}
