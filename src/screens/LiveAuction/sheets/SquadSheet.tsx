import { useMemo } from 'react';
import { View } from 'react-native';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getRemainingBudget } from '../../../../domain/bidding';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import { FORMAT_WORDING } from '../../../../domain/wording';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { FigureRow } from '../../../components/HostTools/FigureRow';
import { Card } from '../../../components/Layout/Card';
import { Sheet } from '../../../components/Sheet/Sheet';
import { SheetList } from '../../../components/Sheet/SheetList';
import { useLots } from '../../../hooks/useLots';
import { useAppSelector } from '../../../store/hooks';
import { LiveLotRow } from '../details/LiveLotRow';
import { ListPlaceholder } from '../details/ListPlaceholder';
import { selectTeam } from '../liveSelectors';
import { describeBidLimit, describeOwner } from '../teams/teamText';
import type { OpenSheet } from './liveSheet';

/** A larger squad fills the screen and is virtualised. */
const MAX_INLINE_LOT_COUNT = 8;

interface SquadSheetProps {
  auction: Auction;
  teamId: string;
  onOpenSheet: OpenSheet;
  onClose(): void;
}

export function SquadSheet({ auction, teamId, onOpenSheet, onClose }: SquadSheetProps) {
  const team = useAppSelector(state => selectTeam(state, auction.id, teamId));
  const filter = useMemo(() => ({ soldToTeamId: teamId }), [teamId]);
  const { lots, hasFailed } = useLots(auction.id, filter);
  if (!team) return null;

  const isLongList = team.squadCount > MAX_INLINE_LOT_COUNT;
  const renderLot = (lot: Lot) => (
    <LiveLotRow
      key={lot.id}
      lot={lot}
      unit={auction.unit}
      isBuyerShown={false}
      onOpenSheet={onOpenSheet}
    />
  );

  function renderSquad(squadCount: number) {
    if (!lots?.length) {
      return (
        <ListPlaceholder
          isLoaded={squadCount === 0}
          hasFailed={hasFailed}
          emptyText={`No ${FORMAT_WORDING[auction.format].lotNoun}s bought.`}
        />
      );
    }
    if (isLongList) return <SheetList data={lots} renderItem={({ item }) => renderLot(item)} />;
    return <View>{lots.map(renderLot)}</View>;
  }

  return (
    <Sheet
      title={team.name}
      subtitle={`${describeOwner(team)} · ${describeBidLimit(auction, team)}`}
      isFullHeight={isLongList}
      onClose={onClose}
    >
      <Card className="px-4 py-3">
        <FigureRow
          artwork={<TeamShield team={team} size={48} />}
          figures={[
            {
              label: 'Budget left',
              value: formatAuctionAmount(getRemainingBudget(team), auction.unit),
            },
            { label: 'Squad', value: `${team.squadCount} of ${team.maxSquad}` },
          ]}
        />
      </Card>
      {renderSquad(team.squadCount)}
    </Sheet>
  );
}
