import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { chunk, range } from 'es-toolkit';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePaneCount } from '../../hooks/usePaneCount';
import { SectionLabel } from '../Text/SectionLabel';

export interface GridSection<Item> {
  title: string | null;
  items: Item[];
}

/** One line of cards. The first line of a section carries its title. */
type GridRow<Item> = GridSection<Item>;

interface SectionGridProps<Item> extends Omit<
  FlashListProps<GridRow<Item>>,
  'data' | 'renderItem'
> {
  sections: GridSection<Item>[];
  getKey(item: Item): string;
  renderCard(item: Item): ReactNode;
  /** A change scrolls to the top. Unlike `key`, it keeps a card that is being tapped mounted. */
  scrollResetKey?: string;
}

/** Titled sections of cards: a list on a phone and a grid on a tablet. Empty sections are omitted. */
export function SectionGrid<Item>({
  sections,
  getKey,
  renderCard,
  scrollResetKey,
  ...listProps
}: SectionGridProps<Item>) {
  const listRef = useRef<FlashListRef<GridRow<Item>>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  const columnCount = usePaneCount();
  const rows = sections.flatMap(section =>
    chunk(section.items, columnCount).map((items, index) => ({
      title: index === 0 ? section.title : null,
      items,
    })),
  );
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.items.map(getKey).join()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: { title, items } }) => (
        <View className="gap-3 px-gutter pb-3">
          {title !== null && <SectionLabel className="pt-2">{title}</SectionLabel>}
          <View className="flex-row gap-3">
            {range(columnCount).map(columnIndex => (
              <View key={columnIndex} className="flex-1">
                {items[columnIndex] !== undefined && renderCard(items[columnIndex])}
              </View>
            ))}
          </View>
        </View>
      )}
      {...listProps}
    />
  );
}
