import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

/** A long list inside a full-height Sheet. */
export function SheetList<Item>(props: FlashListProps<Item>) {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <View className="flex-1">
      <FlashList
        renderScrollComponent={renderScrollComponent}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </View>
  );
}
