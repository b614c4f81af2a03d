import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

/** A long list inside a full-height Sheet. */
export function SheetList<Item>(props: FlashListProps<Item>) {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <View className="flex-1">
      {/* A sheet is unbounded in its first layout pass, where a list in flow mounts every row. */}
      <View className="absolute inset-0">
        <FlashList
          renderScrollComponent={renderScrollComponent}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          {...props}
        />
      </View>
    </View>
  );
}
