import { formatAuctionAmount } from '../../domain/amountFormat';
import { getLotRoundKey } from '../../domain/lotText';
import type { CastAuction, CastTeam, StartedCastView } from '../../domain/schemas/castView';
import { formatLotProgress } from '../../domain/wording';
import { CountdownRing } from '../components/CountdownRing';
import { Intermission } from '../components/Intermission';
import { LotHeading } from '../components/LotHeading';
import { PricePanel } from '../components/PricePanel';
import { ResultPanel } from '../components/ResultPanel';
import { SalesStrip } from '../components/SalesStrip';
import { StageHeader } from '../components/StageHeader';
import { TeamBoard } from '../components/TeamBoard';
import { useClockValue } from '../hooks/useClockValue';
import { useSales } from '../hooks/useSales';
import { getDisplayedLot } from '../lotPresentation';

function BiddingPanel({ view, leader }: { view: CastAuction; leader: CastTeam | undefined }) {
  const { topBid, minBid, unit } = view;
  return (
    <PricePanel
      label={topBid ? 'Top bid' : 'Opening bid'}
      note={topBid ? `Next ${formatAuctionAmount(minBid, unit)}` : null}
      amount={formatAuctionAmount(topBid?.amount ?? minBid, unit)}
      team={leader}
      emptyMessage="No bids yet"
    >
      <CountdownRing view={view} />
    </PricePanel>
  );
}

export function LiveScreen({ view }: { view: StartedCastView }) {
  const lot = useClockValue(now => getDisplayedLot(view, now));
  const sales = useSales(view.salesRevision);
  const teamId = view.topBid?.teamId ?? lot?.soldToTeamId;
  const team = teamId ? view.teams[teamId] : undefined;
  return (
    <div class="auction-screen">
      <StageHeader view={view}>{formatLotProgress(view)}</StageHeader>
      <div class="live-columns">
        {lot ? (
          <div key={getLotRoundKey(lot)} class="lot-stage">
            <LotHeading view={view} lot={lot} />
            {lot.status === 'open' ? (
              <BiddingPanel view={view} leader={team} />
            ) : (
              <ResultPanel view={view} lot={lot} buyer={team} />
            )}
          </div>
        ) : (
          <Intermission view={view} />
        )}
        <TeamBoard view={view} highlightedTeam={team} />
      </div>
      <SalesStrip title="Just sold" emptyMessage="No sales yet" view={view} sales={sales} />
    </div>
  );
}
