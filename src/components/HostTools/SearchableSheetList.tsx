import { useMemo, useState, type ReactElement } from 'react';
import { SearchField } from '../Input/SearchField';
import { SheetList } from '../Sheet/SheetList';
import { AppText } from '../Text/AppText';

interface SearchableSheetListProps<Item> {
  /** What an item is called, in the singular. */
  noun: string;
  items: Item[];
  searchItems(items: Item[], query: string): Item[];
  renderRow(item: Item, clearQuery: () => void): ReactElement;
}

/** A search field above a long list, for a full-height Sheet. */
export function SearchableSheetList<Item extends { id: string }>({
  noun,
  items,
  searchItems,
  renderRow,
}: SearchableSheetListProps<Item>) {
  const [query, setQuery] = useState('');
  const matchingItems = useMemo(() => searchItems(items, query), [searchItems, items, query]);
  return (
    <>
      <SearchField label={`Search ${noun}s`} value={query} onChangeText={setQuery} />
      <SheetList
        data={matchingItems}
        keyExtractor={item => item.id}
        renderItem={({ item }) => renderRow(item, () => setQuery(''))}
        ListEmptyComponent={
          <AppText tone="textSubtle" className="py-6 text-center">
            No {noun} matches "{query.trim()}".
          </AppText>
        }
      />
    </>
  );
}
