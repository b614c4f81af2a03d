import { RowGroup } from '../Layout/Card';
import { ListRow, type ListRowProps } from '../Layout/ListRow';
import { Sheet } from './Sheet';

export type MenuItem = ListRowProps & { onPress(): void };

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
  /** Called before the chosen item's `onPress`, so that item can open another sheet. */
  onClose(): void;
}

export function MenuSheet({ title, subtitle, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup>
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
