import type { AmountUnit } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import type { Team } from '../../../../domain/schemas/team';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { LotRow } from '../../../components/Auction/LotRow';
import { ListRow } from '../../../components/Layout/ListRow';
import { Badge } from '../../../components/Text/Badge';
import { useAppSelector, useAuctionSelector } from '../../../store/hooks';
import { selectCanCorrectSales, selectTeam } from '../liveSelectors';
import type { OpenSheet } from '../sheets/liveSheet';
import { BidRow } from './BidRow';
import type { DetailItem } from './useDetailItems';

interface RowProps {
  unit: AmountUnit;
  onOpenSheet: OpenSheet;
}

/** The host can press a closed lot, to correct its sale or to assign it. */
export function LiveLotRow({
  lot,
  unit,
  isBuyerShown,
  onOpenSheet,
}: RowProps & { lot: Lot; isBuyerShown: boolean }) {
  const canCorrectSales = useAuctionSelector(selectCanCorrectSales, lot.auctionId);
  const buyerName = useAppSelector(
    state => selectTeam(state, lot.auctionId, lot.soldToTeamId)?.name,
  );
  const details = [lot.status === 'unsold' && 'Unsold', isBuyerShown && buyerName, lot.role];
  const isPressable = canCorrectSales && lot.status !== 'pending';
  return (
    <LotRow
      lot={lot}
      unit={unit}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={isPressable ? () => onOpenSheet({ kind: 'sale', lot }) : undefined}
    />
  );
}

function OwnerRow({ team }: { team: Team }) {
  return (
    <ListRow
      title={team.ownerName ?? team.name}
      subtitle={team.name === team.ownerName ? undefined : team.name}
      leading={<TeamShield team={team} />}
      trailing={<Badge label="Joined" tone="success" />}
    />
  );
}

interface DetailRowProps extends RowProps {
  item: DetailItem;
  index: number;
  isBuyerShown: boolean;
}

export function DetailRow({ item, index, ...props }: DetailRowProps) {
  switch (item.type) {
    case 'bid':
      return <BidRow bid={item.value} unit={props.unit} isNewest={index === 0} />;
    case 'lot':
      return <LiveLotRow lot={item.value} {...props} />;
    case 'owner':
      return <OwnerRow team={item.value} />;
  }
}
