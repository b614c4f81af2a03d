import { xor } from 'es-toolkit';
import { View } from 'react-native';
import { formatInteger } from '../../../domain/amountFormat';
import { searchLots } from '../../../domain/lotSearch';
import type { Auction } from '../../../domain/schemas/auction';
import type { Lot } from '../../../domain/schemas/lot';
import { FORMAT_WORDING } from '../../../domain/wording';
import { LotRow } from '../Auction/LotRow';
import { ActionButton } from '../Button/ActionButton';
import { Sheet } from '../Sheet/Sheet';
import { SearchableSheetList } from './SearchableSheetList';

interface LotChecklistSheetProps {
  auction: Auction;
  lots: Lot[];
  checkedLotIds: string[];
  onChange(checkedLotIds: string[]): void;
  onClose(): void;
}

export function LotChecklistSheet({
  auction,
  lots,
  checkedLotIds,
  onChange,
  onClose,
}: LotChecklistSheetProps) {
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const areAllChecked = checkedLotIds.length === lots.length;
  return (
    <Sheet
      title={`Choose ${lotNoun}s`}
      subtitle={`${formatInteger(checkedLotIds.length)} of ${formatInteger(lots.length)} chosen`}
      isFullHeight
      onClose={onClose}
    >
      <SearchableSheetList
        noun={lotNoun}
        items={lots}
        searchItems={searchLots}
        renderRow={lot => (
          <LotRow
            lot={lot}
            unit={auction.unit}
            isChecked={checkedLotIds.includes(lot.id)}
            onPress={() => onChange(xor(checkedLotIds, [lot.id]))}
          />
        )}
      />
      <View className="flex-row gap-2.5">
        <ActionButton
          label={areAllChecked ? 'Clear all' : 'Select all'}
          variant="secondary"
          className="flex-1"
          onPress={() => onChange(areAllChecked ? [] : lots.map(lot => lot.id))}
        />
        <ActionButton label="Done" className="flex-1" onPress={onClose} />
      </View>
    </Sheet>
  );
}
