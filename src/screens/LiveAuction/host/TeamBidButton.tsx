import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getMinBid } from '../../../../domain/bidding';
import { getRefusalMessage } from '../../../../domain/refusals';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Team } from '../../../../domain/schemas/team';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { AppText } from '../../../components/Text/AppText';
import { getBidRefusal } from '../controls/teamBidding';

interface TeamBidButtonProps {
  auction: Auction;
  team: Team;
  isLocked: boolean;
  onBid(amount: number): void;
}

/** A team that cannot bid is dimmed but stays pressable, so that a press shows the reason. */
export function TeamBidButton({ auction, team, isLocked, onBid }: TeamBidButtonProps) {
  const minBid = getMinBid(auction);
  const refusal = getBidRefusal(auction, team);
  const isOwn = team.ownerUserId === auction.hostId;
  return (
    <Pressable
      role="button"
      aria-label={`Bid ${formatAuctionAmount(minBid, auction.unit)} for ${team.name}`}
      accessibilityHint={refusal ? getRefusalMessage(refusal, auction.format) : undefined}
      disabled={isLocked}
      onPress={isLocked ? undefined : () => onBid(minBid)}
      className={clsx(
        'flex-row items-center justify-center gap-1.5 rounded-input border active:opacity-70',
        isOwn ? 'px-2.5' : 'flex-1',
        isOwn && !refusal ? 'border-action bg-action' : 'border-border',
        !isOwn && !refusal && 'bg-surface',
      )}
    >
      <View className={refusal ? 'opacity-30' : 'opacity-100'}>
        <TeamShield team={team} size={32} />
      </View>
      {isOwn && (
        <AppText variant="captionStrong" tone={refusal ? 'textSubtle' : 'text'}>
          My bid
        </AppText>
      )}
    </Pressable>
  );
}
