import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { getLotCount, getOfferedLotCount, isRunning } from '../../../domain/auctionState';
import type { Listing } from '../../../domain/schemas/listing';
import { formatCount, formatLotProgress } from '../../../domain/wording';
import { FormatIcon } from '../../components/Auction/FormatIcon';
import { StatusBadge } from '../../components/Auction/StatusBadge';
import { ProgressBar } from '../../components/Feedback/ProgressBar';
import { Card } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { Badge } from '../../components/Text/Badge';
import { formatStartTime } from '../../components/Text/dateFormat';
import { useServerClock } from '../../hooks/useServerClock';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/selectors/sessionSelectors';
import { colors } from '../../theme/tokens';
import { HighlightedText } from './HighlightedText';

interface ListingCardProps {
  listing: Listing;
  queryText: string;
  isOpening: boolean;
  onOpen(): void;
  onOpenMenu(): void;
}

function ListingStatus({ listing }: { listing: Listing }) {
  const getServerNow = useServerClock();
  if (listing.status === 'scheduled' && listing.scheduledAt !== null) {
    return <Badge label={formatStartTime(listing.scheduledAt, getServerNow())} tone="highlight" />;
  }
  return (
    <>
      <StatusBadge status={listing.status} />
      <AppText variant="caption" tone="textSubtle">
        {formatLotProgress(listing)}
      </AppText>
    </>
  );
}

export function ListingCard({
  listing,
  queryText,
  isOpening,
  onOpen,
  onOpenMenu,
}: ListingCardProps) {
  const isHost = useAppSelector(selectUserId) === listing.hostId;
  const isMember = useAppSelector(({ myAuctions }) =>
    myAuctions.memberships?.some(({ auction }) => auction.id === listing.id),
  );
  return (
    <View className="grow">
      <Pressable
        role="button"
        aria-busy={isOpening}
        onPress={() => onOpen()}
        className="grow active:opacity-70"
      >
        <Card className="grow gap-3 p-4">
          <View className="grow flex-row gap-3 pr-7">
            <FormatIcon format={listing.format} />
            <View className="flex-1">
              <AppText variant="heading" className="text-left">
                <HighlightedText text={listing.name} queryText={queryText} />
              </AppText>
              <AppText variant="caption" tone="textSubtle" className="text-left">
                <HighlightedText text={listing.sport} queryText={queryText} /> ·{' '}
                {formatCount(listing.teamCount, listing.format === 'team' ? 'bidder' : 'team')}
              </AppText>
            </View>
          </View>
          {isRunning(listing) && (
            <ProgressBar
              value={getOfferedLotCount(listing)}
              total={getLotCount(listing)}
              color={colors.highlight}
            />
          )}
          <View className="flex-row items-center gap-3">
            <View className="flex-1 flex-row flex-wrap items-center gap-2">
              <ListingStatus listing={listing} />
            </View>
            {isOpening ? (
              <ActivityIndicator size="small" color={colors.actionText} />
            ) : (
              <AppText variant="captionStrong" tone="actionText">
                {isMember ? 'Open' : 'Watch'}
              </AppText>
            )}
          </View>
        </Card>
      </Pressable>
      {!isHost && (
        <Pressable
          role="button"
          aria-label={`Report or hide ${listing.name}`}
          onPress={() => onOpenMenu()}
          className="absolute right-1 top-1.5 h-11 w-11 items-center justify-center active:opacity-70"
        >
          <Ellipsis size={20} color={colors.textSubtle} />
        </Pressable>
      )}
    </View>
  );
}
