import type { Auction } from '../../../domain/schemas/auction';
import type { Lot, LotStatus } from '../../../domain/schemas/lot';
import { searchLots } from '../../../domain/lotSearch';
import { FORMAT_WORDING } from '../../../domain/wording';
import { useAuctionSelector } from '../../store/hooks';
import { selectLots, selectTeamsById } from '../../store/selectors/auctionSelectors';
import { FORMAT_ICONS } from '../Auction/FormatIcon';
import { LotRow } from '../Auction/LotRow';
import { StateMessage } from '../Feedback/StateMessage';
import { Sheet } from '../Sheet/Sheet';
import { describeLot } from './rowText';
import { SearchableSheetList } from './SearchableSheetList';

interface LotPickerSheetProps {
  auction: Auction;
  title: string;
  statuses: LotStatus[];
  /** Does not close the sheet; the caller does. */
  onPick(lot: Lot): void;
  onClose(): void;
}

/** A searchable list of the host's lots that have one of `statuses`. */
export function LotPickerSheet({ auction, title, statuses, onPick, onClose }: LotPickerSheetProps) {
  const allLots = useAuctionSelector(selectLots, auction.id);
  const teamsById = useAuctionSelector(selectTeamsById, auction.id);
  const lots = allLots.filter(lot => statuses.includes(lot.status));
  const { lotNoun } = FORMAT_WORDING[auction.format];

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      {lots.length === 0 ? (
        <StateMessage
          icon={FORMAT_ICONS[auction.format]}
          title="Nothing to choose from"
          message={`No ${lotNoun} is ${statuses.join(' or ')} right now.`}
        />
      ) : (
        <SearchableSheetList
          noun={lotNoun}
          items={lots}
          searchItems={searchLots}
          renderRow={lot => (
            <LotRow
              lot={lot}
              unit={auction.unit}
              subtitle={describeLot(lot, teamsById)}
              onPress={() => onPick(lot)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
