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
import { shortenTeamName } from '../teams/teamText';

/** These keep the text within the fixed height of a grid row. */
const MAX_NAME_SCALE = 1.2;
const NAME_STYLE = { lineHeight: 16 };

interface TeamBidButtonProps {
  auction: Auction;
  team: Team;
  /** Puts the name beside the shield instead of under it. */
  isWide: boolean;
  isLocked: boolean;
  onBid(amount: number): void;
}

/** A team that cannot bid is dimmed but stays pressable, so that a press shows the reason. */
export function TeamBidButton({ auction, team, isWide, isLocked, onBid }: TeamBidButtonProps) {
  const minBid = getMinBid(auction);
  const refusal = getBidRefusal(auction, team);
  const isOwn = team.ownerUserId === auction.hostId;
  const name = isWide ? team.name : shortenTeamName(team.name);
  return (
    <Pressable
      role="button"
      aria-label={`Bid ${formatAuctionAmount(minBid, auction.unit)} for ${team.name}`}
      accessibilityHint={refusal ? getRefusalMessage(refusal, auction.format) : undefined}
      disabled={isLocked}
      onPress={isLocked ? undefined : () => onBid(minBid)}
      className={clsx(
        'flex-1 items-center justify-center rounded-input border active:opacity-70',
        isWide ? 'flex-row gap-2 px-2.5' : 'px-1',
        isOwn ? 'border-action' : 'border-border',
        !refusal && (isOwn ? 'bg-action' : 'bg-surface'),
      )}
    >
      <View className={refusal ? 'opacity-30' : 'opacity-100'}>
        <TeamShield team={team} size={isWide ? 32 : 24} />
      </View>
      <AppText
        variant={isWide ? 'captionStrong' : 'footnote'}
        tone={refusal ? 'textSubtle' : 'text'}
        numberOfLines={isWide ? 2 : 1}
        style={NAME_STYLE}
        maxFontSizeMultiplier={MAX_NAME_SCALE}
        className={isWide ? 'flex-1 text-left' : 'max-w-full'}
      >
        {isOwn ? 'You' : name}
      </AppText>
    </Pressable>
  );
}
