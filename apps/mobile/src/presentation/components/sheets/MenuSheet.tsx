import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Column } from '../layout/Stack';
import { Sheet, type SheetProps } from './Sheet';

interface MenuSheetProps extends Omit<SheetProps, 'children'> {
  items: ListRowProps[];
}

/** Calls `onClose` before an item's `onPress`, so that the item can open another sheet. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  function selectItem(item: ListRowProps): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <Column>
        {items.map(item => (
          <ListRow key={item.label} {...item} hasChevron={false} onPress={() => selectItem(item)} />
        ))}
      </Column>
    </Sheet>
  );
}
