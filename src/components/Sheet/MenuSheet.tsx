import type { ReactNode } from 'react';
import { RowGroup } from '../Layout/Card';
import { ListRow, type ListRowProps } from '../Layout/ListRow';
import { Sheet } from './Sheet';

export type MenuItem = ListRowProps & { onPress(): void };

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
  /** Rows above the items that leave the sheet open, such as a switch. */
  children?: ReactNode;
  /** Called before the chosen item's `onPress`, so that item can open another sheet. */
  onClose(): void;
}

export function MenuSheet({ title, subtitle, items, children, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup>
        {children}
        {items.map(item => (
          <ListRow
            key={item.title}
            trailing={null}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
