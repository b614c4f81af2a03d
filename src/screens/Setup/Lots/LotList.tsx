import { FlashList } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import { LotRow } from '../../../components/Auction/LotRow';
import { describeLot } from '../../../components/HostTools/rowText';
import { CardRow } from '../../../components/Layout/CardRow';
import { useAuctionSelector } from '../../../store/hooks';
import { selectTeamsById } from '../../../store/selectors/auctionSelectors';
import { colors } from '../../../theme/tokens';
import { SelectionHighlight } from '../SplitView';

/** In screen heights. Each mounted row has animated values, so the default of 21 is costly. */
const RENDER_WINDOW_SIZE = 5;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** A screen reader cannot drag, so it gets actions that move the lot by one row. */
function DragHandle({ lot, onMoveBy }: { lot: Lot; onMoveBy(offset: number): void }) {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      role="button"
      aria-label={`Reorder ${lot.label}`}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={event => onMoveBy(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)}
      onPressIn={startDrag}
      className="-ml-2 -mr-4 h-14 w-11 items-center justify-center active:opacity-70"
    >
      <GripVertical size={18} color={colors.textPlaceholder} />
    </Pressable>
  );
}

interface LotListProps {
  auction: Auction;
  lots: Lot[];
  selectedLotId: string | null;
  isReorderable: boolean;
  onMove(fromIndex: number, toIndex: number): void;
  onSelect(lot: Lot): void;
}

export function LotList({
  auction,
  lots,
  selectedLotId,
  isReorderable,
  onMove,
  onSelect,
}: LotListProps) {
  const teamsById = useAuctionSelector(selectTeamsById, auction.id);
  // The default gesture activates in every direction, which takes iOS's swipe back.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));
  const lastIndex = lots.length - 1;

  const renderLot = ({ item: lot, index }: { item: Lot; index: number }) => (
    <CardRow isFirst={index === 0} isLast={index === lastIndex}>
      {lot.id === selectedLotId && <SelectionHighlight />}
      <LotRow
        lot={lot}
        unit={auction.unit}
        subtitle={describeLot(lot, teamsById)}
        trailing={
          isReorderable && (
            <DragHandle
              lot={lot}
              onMoveBy={offset => onMove(index, clamp(index + offset, 0, lastIndex))}
            />
          )
        }
        onPress={() => onSelect(lot)}
      />
    </CardRow>
  );
  const listProps = {
    data: lots,
    keyExtractor: (lot: Lot) => lot.id,
    renderItem: renderLot,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  } as const;

  // ReorderableList schedules a worklet for each row that leaves `data`, which would stall a search.
  if (!isReorderable)
    return <FlashList {...listProps} maintainVisibleContentPosition={{ disabled: true }} />;
  return (
    <ReorderableList
      {...listProps}
      windowSize={RENDER_WINDOW_SIZE}
      panGesture={panGesture}
      onReorder={({ from, to }) => onMove(from, to)}
    />
  );
}
