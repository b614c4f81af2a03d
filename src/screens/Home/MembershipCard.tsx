import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import {
  getLotCount,
  getOfferedLotCount,
  getOpenLot,
  isBeforeStart,
  isRunning,
} from '../../../domain/auctionState';
import type { Auction } from '../../../domain/schemas/auction';
import type { Participant } from '../../../domain/schemas/participant';
import { FORMAT_WORDING, formatCount, formatLotProgress } from '../../../domain/wording';
import { FormatIcon } from '../../components/Auction/FormatIcon';
import { StatusBadge } from '../../components/Auction/StatusBadge';
import { ProgressBar } from '../../components/Feedback/ProgressBar';
import { Card, SpotlightCard } from '../../components/Layout/Card';
import { CardFooter } from '../../components/Layout/CardFooter';
import { AppText } from '../../components/Text/AppText';
import { formatStartTime } from '../../components/Text/dateFormat';
import { useServerClock } from '../../hooks/useServerClock';
import { useAuctionSelector } from '../../store/hooks';
import { selectAuction } from '../../store/selectors/auctionSelectors';
import type { Membership } from '../../store/storage/storedSchemas';
import { colors } from '../../theme/tokens';

type Role = Participant['role'];

const ROLE_LABELS: Record<Role, string> = {
  host: 'You host',
  bidder: 'You bid',
  spectator: 'You watch',
};

function getRouteName(auction: Auction, role: Role) {
  if (auction.status === 'completed') return 'Report';
  return role === 'host' && !isRunning(auction) ? 'Setup' : 'LiveAuction';
}

function describeAuction(auction: Auction, role: Role, now: number): string {
  if (auction.status === 'completed') return `${auction.lotCounts.sold} sold`;
  if (auction.status === 'scheduled' && auction.scheduledAt)
    return formatStartTime(auction.scheduledAt, now);
  return ROLE_LABELS[role];
}

function CardHeading({ auction, role }: { auction: Auction; role: Role }) {
  const getServerNow = useServerClock();
  return (
    <View className="flex-row items-center gap-3">
      <FormatIcon format={auction.format} />
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <AppText variant="heading" numberOfLines={2} className="flex-1 text-left">
            {auction.name}
          </AppText>
          <StatusBadge status={auction.status} />
        </View>
        <AppText variant="caption" tone="textSubtle" numberOfLines={2} className="text-left">
          {auction.sport} · {describeAuction(auction, role, getServerNow())}
        </AppText>
      </View>
    </View>
  );
}

function RunningDetails({ auction }: { auction: Auction }) {
  const lot = getOpenLot(auction);
  return (
    <>
      {lot && (
        <View className="flex-row flex-wrap items-end gap-x-3">
          <View className="grow basis-44">
            <AppText variant="label" tone="textSubtle">
              {auction.status === 'paused' ? 'Paused on' : 'Now bidding'}
            </AppText>
            <AppText variant="displayMedium" numberOfLines={2} className="text-left uppercase">
              {lot.label}
            </AppText>
          </View>
          <AppText variant="displayLarge" tone="highlight">
            {formatAuctionAmount(auction.topBid?.amount ?? lot.basePrice, auction.unit)}
          </AppText>
        </View>
      )}
      <View className="gap-3">
        <ProgressBar
          value={getOfferedLotCount(auction)}
          total={getLotCount(auction)}
          color={colors.highlight}
        />
        <CardFooter summary={formatLotProgress(auction)} actionLabel="Enter room" />
      </View>
    </>
  );
}

function describePreparation(auction: Auction): string {
  const { claimedTeamCount, teamCount, format } = auction;
  const lots = formatCount(getLotCount(auction), FORMAT_WORDING[format].lotNoun);
  if (format === 'team') return `${lots} · ${formatCount(teamCount, 'bidder')}`;
  if (teamCount === 0) return `${lots} · No teams yet`;
  return `${lots} · ${claimedTeamCount} of ${formatCount(teamCount, 'team')} claimed`;
}

export function MembershipCard({ membership }: { membership: Membership }) {
  const navigation = useNavigation();
  // An offline host's own copy is ahead of the list's.
  const auction = useAuctionSelector(selectAuction, membership.auction.id) ?? membership.auction;
  const { role } = membership.participant;
  const Surface = isRunning(auction) ? SpotlightCard : Card;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(getRouteName(auction, role), { auctionId: auction.id })}
      className="grow active:opacity-70"
    >
      <Surface className="grow justify-between gap-3 p-4">
        <CardHeading auction={auction} role={role} />
        {isRunning(auction) && <RunningDetails auction={auction} />}
        {isBeforeStart(auction) && (
          <CardFooter
            summary={describePreparation(auction)}
            actionLabel={role === 'host' ? 'Set up' : 'Open'}
          />
        )}
      </Surface>
    </Pressable>
  );
}
