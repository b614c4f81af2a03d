import type { AmountUnit } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import { LotRow } from '../../../components/Auction/LotRow';
import { describeLot } from '../../../components/HostTools/rowText';
import { useAuctionSelector } from '../../../store/hooks';
import { selectTeamsById } from '../../../store/selectors/auctionSelectors';
import { selectCanCorrectSales } from '../liveSelectors';
import type { OpenSheet } from '../sheets/liveSheet';

interface LiveLotRowProps {
  lot: Lot;
  unit: AmountUnit;
  isBuyerShown: boolean;
  onOpenSheet: OpenSheet;
}

/** The host can press a closed lot, to correct its sale or to assign it. */
export function LiveLotRow({ lot, unit, isBuyerShown, onOpenSheet }: LiveLotRowProps) {
  const canCorrectSales = useAuctionSelector(selectCanCorrectSales, lot.auctionId);
  const teamsById = useAuctionSelector(selectTeamsById, lot.auctionId);
  const isPressable = canCorrectSales && lot.status !== 'pending';
  return (
    <LotRow
      lot={lot}
      unit={unit}
      subtitle={isBuyerShown ? describeLot(lot, teamsById) : describeLot(lot)}
      onPress={isPressable ? () => onOpenSheet({ kind: 'sale', lot }) : undefined}
    />
  );
}
