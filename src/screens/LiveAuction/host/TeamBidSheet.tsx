import { useState } from 'react';
import { getLotTitle } from '../../../../domain/lotText';
import { getRefusalMessage } from '../../../../domain/refusals';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Bid } from '../../../../domain/schemas/bid';
import type { Lot } from '../../../../domain/schemas/lot';
import type { Team } from '../../../../domain/schemas/team';
import { useHostAction } from '../../../hooks/useHostAction';
import { placeBidForTeam } from '../../../store/actions/liveActions';
import { useAppDispatch, useAuctionSelector } from '../../../store/hooks';
import { selectTeams } from '../../../store/selectors/auctionSelectors';
import { CustomBidSheet } from '../controls/CustomBidSheet';
import { getBidRefusal } from '../controls/teamBidding';
import { TeamPickerSheet } from '../sheets/TeamPickerSheet';
import { describeBidLimit } from '../teams/teamText';

interface TeamBidSheetProps {
  auction: Auction;
  lot: Lot;
  kind: Bid['kind'];
  onClose(): void;
}

/** Picks a team and then its custom amount. For skips it stays open, as several teams often skip. */
export function TeamBidSheet({ auction, lot, kind, onClose }: TeamBidSheetProps) {
  const dispatch = useAppDispatch();
  const runHostAction = useHostAction(auction.id);
  const teams = useAuctionSelector(selectTeams, auction.id);
  const [biddingTeamId, setBiddingTeamId] = useState<string | null>(null);
  const biddingTeam = teams.find(team => team.id === biddingTeamId);

  function pickTeam({ id: teamId }: Team) {
    if (kind === 'bid') setBiddingTeamId(teamId);
    else runHostAction(placeBidForTeam(auction.id, { teamId, kind, amount: 0 }));
  }

  function getRowProps(team: Team) {
    const refusal = getBidRefusal(auction, team);
    return {
      subtitle: refusal
        ? getRefusalMessage(refusal, auction.format)
        : describeBidLimit(auction, team),
      isDisabled: refusal !== null,
      onPress: () => pickTeam(team),
    };
  }

  if (biddingTeam) {
    const submitBid = (amount: number) => {
      const result = dispatch(
        placeBidForTeam(auction.id, { teamId: biddingTeam.id, kind, amount }),
      );
      return result.ok ? null : result.reason;
    };
    return (
      <CustomBidSheet
        auction={auction}
        lot={lot}
        team={biddingTeam}
        onSubmit={submitBid}
        onClose={onClose}
      />
    );
  }
  return (
    <TeamPickerSheet
      title={kind === 'bid' ? 'Who is bidding?' : 'Who is skipping?'}
      subtitle={
        kind === 'bid' ? 'You enter the amount next.' : `A skip is final for ${getLotTitle(lot)}.`
      }
      teams={teams}
      getRowProps={getRowProps}
      onClose={onClose}
    />
  );
}
