import { COUNTDOWN_CALLS, getCountdownPhase } from '../../../../domain/countdownPhase';
import type { Auction } from '../../../../domain/schemas/auction';
import { AppText } from '../../../components/Text/AppText';
import { useAuctionSelector } from '../../../store/hooks';
import { selectIsHost } from '../../../store/selectors/auctionSelectors';
import { selectKnownDeadline } from '../liveSelectors';
import { useClockValue } from '../timing/useClockValue';

/** "Going once", "Going twice", "Paused" or what an expired lot waits for. */
export function CountdownCall({ auction }: { auction: Auction }) {
  const isHost = useAuctionSelector(selectIsHost, auction.id);
  const deadline = useAuctionSelector(selectKnownDeadline, auction.id);
  const phase = useClockValue(deadline, getCountdownPhase);

  function getCallText(): string | undefined {
    if (auction.status === 'paused') return 'Paused';
    if (isHost && phase === 'awaitingHost') return 'Call Sold or Unsold';
    return COUNTDOWN_CALLS[phase];
  }

  const isWaiting = phase === 'none' || phase === 'awaitingHost';
  return (
    <AppText
      variant="label"
      tone={isWaiting ? 'highlight' : 'danger'}
      className="flex-1 text-right"
    >
      {getCallText()}
    </AppText>
  );
}
