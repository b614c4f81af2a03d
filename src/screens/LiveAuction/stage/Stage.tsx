import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Gavel from 'lucide-react-native/icons/gavel';
import Pause from 'lucide-react-native/icons/pause';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { FadeIn } from 'react-native-reanimated';
import { isBeforeStart, isRunning } from '../../../../domain/auctionState';
import { getLotRoundKey } from '../../../../domain/lotText';
import type { Auction, AuctionStatus } from '../../../../domain/schemas/auction';
import type { IconComponent } from '../../../components/Button/ActionButton';
import { Banner } from '../../../components/Feedback/Banner';
import { useLots } from '../../../hooks/useLots';
import { usePaneCount } from '../../../hooks/usePaneCount';
import { useServerClock } from '../../../hooks/useServerClock';
import type { LotFilter } from '../../../store/api/roomApi';
import { useAuctionSelector } from '../../../store/hooks';
import {
  selectAuction,
  selectIsHost,
  selectTeams,
} from '../../../store/selectors/auctionSelectors';
import { Entrance } from '../motion/Entrance';
import { formatTimeToStart } from '../timing/durationText';
import { useClockValue } from '../timing/useClockValue';
import { HostChecklist } from './HostChecklist';
import { LotCard } from './LotCard';
import { LotResult } from './LotResult';
import { NoticeCard } from './NoticeCard';
import { getLobbyNotice, getProgressNotice } from './notices';
import { UpNextCard } from './UpNextCard';

const NEXT_LOT_FILTER: LotFilter = { statuses: ['pending'], maxCount: 1 };
const LOT_FADE = FadeIn.duration(180);

const STATUS_ICONS: Record<AuctionStatus, IconComponent> = {
  draft: Gavel,
  scheduled: Clock,
  live: Gavel,
  paused: Pause,
  completed: Trophy,
  cancelled: Ban,
};

function Lobby({ auction }: { auction: Auction }) {
  const isHost = useAuctionSelector(selectIsHost, auction.id);
  const timeToStart = useClockValue(auction.scheduledAt, formatTimeToStart);
  const getServerNow = useServerClock();
  const notice = getLobbyNotice(auction, { isHost, timeToStart, now: getServerNow() });
  return (
    <>
      <NoticeCard icon={STATUS_ICONS[auction.status]} notice={notice} />
      {isHost && <HostChecklist auction={auction} />}
    </>
  );
}

function ProgressNotice({ auction }: { auction: Auction }) {
  const isHost = useAuctionSelector(selectIsHost, auction.id);
  const teams = useAuctionSelector(selectTeams, auction.id);
  return (
    <NoticeCard
      icon={STATUS_ICONS[auction.status]}
      notice={getProgressNotice(auction, teams, isHost)}
    />
  );
}

function StageContent({ auction }: { auction: Auction }) {
  if (isBeforeStart(auction)) return <Lobby auction={auction} />;
  const lot = isRunning(auction) ? auction.latestLot : null;
  if (!lot || lot.status === 'pending') return <ProgressNotice auction={auction} />;
  return (
    <Entrance key={`${getLotRoundKey(lot)}/${lot.status}`} entering={LOT_FADE}>
      {lot.status === 'open' ? (
        <LotCard auction={auction} lot={lot} />
      ) : (
        <>
          {auction.status === 'paused' && (
            <Banner
              icon={Pause}
              tone="highlight"
              title="Paused."
              message="The auction is taking a break."
            />
          )}
          <LotResult auction={auction} lot={lot} />
        </>
      )}
    </Entrance>
  );
}

/** What is happening now: the lobby, the open lot, its result, or the end of the auction. */
export function Stage({ auctionId }: { auctionId: string }) {
  const auction = useAuctionSelector(selectAuction, auctionId);
  const paneCount = usePaneCount();
  const hasNextLot = auction !== null && isRunning(auction) && auction.lotCounts.pending > 0;
  // Watched during the bidding too, so that the card appears together with the result.
  const { lots } = useLots(
    auctionId,
    hasNextLot && auction.format !== 'number' ? NEXT_LOT_FILTER : null,
  );
  if (!auction) return null;

  const hasRoomForNextLot = paneCount > 1 || auction.currentLotId === null;
  return (
    <View className="gap-3">
      <StageContent auction={auction} />
      {hasNextLot && hasRoomForNextLot && <UpNextCard auction={auction} nextLot={lots?.[0]} />}
    </View>
  );
}
