import Crown from 'lucide-react-native/icons/crown';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { isBeforeStart } from '../../../../domain/auctionState';
import { searchLots } from '../../../../domain/lotSearch';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import { FORMAT_WORDING } from '../../../../domain/wording';
import { ActionButton } from '../../../components/Button/ActionButton';
import { SearchField } from '../../../components/Input/SearchField';
import { AppText } from '../../../components/Text/AppText';
import { CaptainsSheet } from './CaptainsSheet';
import { LotList } from './LotList';
import { useLotOrder } from './useLotOrder';

interface LotBrowserProps {
  auction: Auction;
  selectedLotId: string | null;
  onSelect(lot: Lot): void;
}

/** The search field and the lots that match it. */
export function LotBrowser({ auction, selectedLotId, onSelect }: LotBrowserProps) {
  const { lots, moveLot } = useLotOrder(auction.id);
  const [isPickingCaptains, setIsPickingCaptains] = useState(false);
  const [queryText, setQueryText] = useState('');
  const query = useDeferredValue(queryText.trim());
  const matchingLots = useMemo(() => searchLots(lots, query), [lots, query]);
  const { lotNoun } = FORMAT_WORDING[auction.format];

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label={`Search ${lotNoun}s`}
            placeholder="Search"
            value={queryText}
            onChangeText={setQueryText}
          />
        </View>
        {auction.format === 'player' && isBeforeStart(auction) && (
          <ActionButton
            label="Captains"
            icon={Crown}
            variant="secondary"
            size="compact"
            onPress={() => setIsPickingCaptains(true)}
          />
        )}
      </View>
      {matchingLots.length === 0 ? (
        <AppText tone="textSubtle" className="py-6 text-center">
          No {lotNoun} matches "{query}".
        </AppText>
      ) : (
        <LotList
          auction={auction}
          lots={matchingLots}
          selectedLotId={selectedLotId}
          isReorderable={auction.format !== 'number' && query === ''}
          onMove={moveLot}
          onSelect={onSelect}
        />
      )}
      {isPickingCaptains && (
        <CaptainsSheet auction={auction} onClose={() => setIsPickingCaptains(false)} />
      )}
    </>
  );
}
