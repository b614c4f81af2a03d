import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import { LotFormSheet } from '../../../components/HostTools/LotFormSheet';
import { useAuctionSelector } from '../../../store/hooks';
import { selectLots } from '../../../store/selectors/auctionSelectors';
import { AuctionOverview } from '../AuctionOverview';
import { SplitView } from '../SplitView';
import { LotBrowser } from './LotBrowser';
import { LotDetails } from './LotDetails';
import { EmptyLots, LotsToolbar } from './LotsToolbar';

export function LotsTab({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  const lots = useAuctionSelector(selectLots, auction.id);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedLotId, setSelectedLotId] = useState<string | null>(null);
  const selectedLot = lots.find(lot => lot.id === selectedLotId);

  const startAdding = () => setIsAdding(true);
  const openImport = () => navigation.navigate('ImportLots', { auctionId: auction.id });

  function selectLot(lot: Lot) {
    Keyboard.dismiss();
    setSelectedLotId(lot.id);
  }

  return (
    <SplitView
      overview={<AuctionOverview auction={auction} />}
      detail={
        selectedLot && (
          <LotDetails
            key={selectedLot.id}
            auction={auction}
            lot={selectedLot}
            onClose={() => setSelectedLotId(null)}
          />
        )
      }
    >
      {lots.length === 0 ? (
        <EmptyLots auction={auction} onAdd={startAdding} onImport={openImport} />
      ) : (
        <View className="flex-1 gap-2.5 px-gutter pt-1">
          <LotsToolbar auction={auction} onAdd={startAdding} onImport={openImport} />
          <LotBrowser auction={auction} selectedLotId={selectedLotId} onSelect={selectLot} />
        </View>
      )}
      {isAdding && <LotFormSheet auction={auction} onClose={() => setIsAdding(false)} />}
    </SplitView>
  );
}
