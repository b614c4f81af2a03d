import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { pick } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SegmentedTabs } from '../../../components/Input/SegmentedTabs';
import { Divider } from '../../../components/Layout/Card';
import { AppText } from '../../../components/Text/AppText';
import { SectionLabel } from '../../../components/Text/SectionLabel';
import { useAppSelector, useAuctionSelector } from '../../../store/hooks';
import { selectAuction, selectOwnTeam } from '../../../store/selectors/auctionSelectors';
import type { RootState } from '../../../store/types';
import { layout } from '../../../theme/tokens';
import { selectCanCorrectSales } from '../liveSelectors';
import type { PaneProps } from '../sheets/liveSheet';
import { PinnedLotBar } from '../stage/PinnedLotBar';
import { DetailRow } from './DetailRow';
import { getDetailTabs, type DetailTabName } from './detailTabs';
import { ListPlaceholder } from './ListPlaceholder';
import { useDetailItems, type DetailItem } from './useDetailItems';
import { useLotCardVisibility } from './useLotCardVisibility';

/** The height of rows that selecting a tab brings into view. */
const MIN_VISIBLE_LIST_HEIGHT = 140;
/** The bottom padding lets the list scroll that far before its rows have loaded. */
const LIST_PADDING = { paddingHorizontal: layout.gutter, paddingBottom: MIN_VISIBLE_LIST_HEIGHT };

interface DetailListProps extends PaneProps {
  /** Scrolls with the list, above its tabs, and returns into view when a lot opens. */
  stage?: ReactNode;
  teamStrip?: ReactNode;
}

/** Omits every field that a bid changes, so that a bid re-renders no list of lots. */
function selectListContext(state: RootState, auctionId: string) {
  const auction = selectAuction(state, auctionId);
  return auction && pick(auction, ['status', 'format', 'unit', 'currentLotId']);
}

type ListContext = NonNullable<ReturnType<typeof selectListContext>>;

function TabbedList({
  auctionId,
  stage,
  teamStrip,
  onOpenSheet,
  status,
  format,
  unit,
  currentLotId,
}: DetailListProps & ListContext) {
  const listRef = useRef<FlashListRef<DetailItem>>(null);
  const headerHeight = useRef(0);
  const ownTeamId = useAuctionSelector(selectOwnTeam, auctionId)?.id;
  const canCorrectSales = useAuctionSelector(selectCanCorrectSales, auctionId);
  const [selectedName, setSelectedName] = useState<DetailTabName | null>(null);
  const { tabs, activeTab } = getDetailTabs(
    { status, format, hasOwnTeam: ownTeamId !== undefined },
    selectedName,
  );
  const { items, hasFailed } = useDetailItems(auctionId, activeTab.value, ownTeamId);
  const isResultsTab = activeTab.value === 'results';

  const lotCard = useLotCardVisibility();
  const hasLotCard = stage !== undefined && currentLotId !== null;
  const isCardReplaced = hasLotCard && lotCard.isClipped;
  const lotBar = (
    <PinnedLotBar
      auctionId={auctionId}
      onPress={() => listRef.current?.scrollToTop({ animated: true })}
    />
  );
  useEffect(() => {
    if (hasLotCard) listRef.current?.scrollToTop();
  }, [currentLotId, hasLotCard]);

  function handleHeaderLayout(event: LayoutChangeEvent) {
    headerHeight.current = event.nativeEvent.layout.height;
  }

  /** The rows can start under the controls, where selecting a tab would appear to do nothing. */
  function selectTab(name: DetailTabName) {
    setSelectedName(name);
    const list = listRef.current;
    if (!list) return;
    const offset = headerHeight.current + MIN_VISIBLE_LIST_HEIGHT - list.getWindowSize().height;
    if (offset > list.getAbsoluteLastScrollOffset())
      list.scrollToOffset({ offset, animated: true });
  }

  // The list spans the gutters, so that the team strip in its header scrolls to the screen's edges.
  return (
    <View className="-mx-gutter flex-1" onLayout={lotCard.handleLayout}>
      {isCardReplaced && <View className="pb-2">{lotBar}</View>}
      <FlashList
        ref={listRef}
        onScroll={lotCard.handleScroll}
        data={items}
        keyExtractor={item => item.value.id}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_PADDING}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View className="gap-3 pb-1" onLayout={handleHeaderLayout}>
            {stage && <View className={isCardReplaced ? 'hidden' : 'flex'}>{stage}</View>}
            {teamStrip}
            {tabs.length > 1 ? (
              <SegmentedTabs<DetailTabName>
                options={tabs}
                value={activeTab.value}
                onChange={selectTab}
              />
            ) : (
              <SectionLabel>{activeTab.label}</SectionLabel>
            )}
            {isResultsTab && canCorrectSales && Boolean(items?.length) && (
              <AppText variant="caption" tone="textSubtle">
                Tap a result to correct it.
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={
          <ListPlaceholder
            isLoaded={items !== undefined}
            hasFailed={hasFailed}
            emptyText={activeTab.emptyText}
          />
        }
        renderItem={({ item, index }) => (
          <DetailRow
            item={item}
            index={index}
            unit={unit}
            isBuyerShown={isResultsTab}
            onOpenSheet={onOpenSheet}
          />
        )}
      />
      {hasLotCard && !isCardReplaced && lotCard.isScrolledAway && (
        <View className="absolute inset-x-0 top-0">{lotBar}</View>
      )}
    </View>
  );
}

/** The bids, the pool, the user's squad and the results, as tabs of one list. */
export function DetailList(props: DetailListProps) {
  const context = useAppSelector(state => selectListContext(state, props.auctionId), shallowEqual);
  return context && <TabbedList {...props} {...context} />;
}
