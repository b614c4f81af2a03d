import { useEffect, useRef } from 'react';
import { enqueueToast } from '../../../components/Feedback/toasts';
import { useAuctionSelector } from '../../../store/hooks';
import { selectIsHost, selectOwnTeam } from '../../../store/selectors/auctionSelectors';

/** Tells a bidder whose team is released why the Bid button disappears. */
export function useTeamReleaseToast(auctionId: string): void {
  const isHost = useAuctionSelector(selectIsHost, auctionId);
  const teamName = useAuctionSelector(selectOwnTeam, auctionId)?.name;
  const previousTeamName = useRef(teamName);
  useEffect(() => {
    if (!isHost && previousTeamName.current && !teamName) {
      enqueueToast('info', `You no longer bid for ${previousTeamName.current}`);
    }
    previousTeamName.current = teamName;
  }, [isHost, teamName]);
}
