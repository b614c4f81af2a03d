import { clsx } from 'clsx';
import Crown from 'lucide-react-native/icons/crown';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getRemainingBudget } from '../../../../domain/bidding';
import type { AmountUnit } from '../../../../domain/schemas/auction';
import type { Team } from '../../../../domain/schemas/team';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { ProgressBar } from '../../../components/Feedback/ProgressBar';
import { AppText } from '../../../components/Text/AppText';
import { applyOpacity, colors, getTeamColor } from '../../../theme/tokens';
import type { OpenSheet } from '../sheets/liveSheet';
import { describeOwner } from './teamText';

interface TeamCardProps {
  team: Team;
  unit: AmountUnit;
  /** The team's maximum bid, or why it cannot bid. */
  limitText: string;
  isOwn: boolean;
  isLeading: boolean;
  /** Fills a tablet's column, and is not one card of a phone's strip. */
  isWide: boolean;
  onOpenSheet: OpenSheet;
}

export const TeamCard = memo(function TeamCardView({
  team,
  unit,
  limitText,
  isOwn,
  isLeading,
  isWide,
  onOpenSheet,
}: TeamCardProps) {
  const color = getTeamColor(team.colorIndex);
  const budgetText = formatAuctionAmount(getRemainingBudget(team), unit);
  const label = [
    team.name,
    team.ownerName ? `owner ${team.ownerName}` : 'no owner',
    isLeading && 'leading',
    `${budgetText} left`,
    `squad ${team.squadCount} of ${team.maxSquad}`,
    limitText,
  ];
  const budget = <AppText variant="displaySmall">{budgetText}</AppText>;

  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityHint="Shows the squad"
      onPress={() => onOpenSheet({ kind: 'squad', teamId: team.id })}
      className={clsx(
        'gap-1 border active:opacity-70',
        isWide ? 'mb-2.5 rounded-card px-4 py-2.5' : 'mr-2 min-w-[150px] rounded-2xl px-2.5 py-2',
      )}
      style={{
        borderColor: isLeading ? color : colors.border,
        backgroundColor: isLeading ? applyOpacity(color, 0.12) : colors.surface,
      }}
    >
      <View className={clsx('flex-row items-center', isWide ? 'gap-3 pb-1' : 'gap-2')}>
        <TeamShield team={team} size={isWide ? 36 : 26} />
        <View className={isWide ? 'flex-1' : 'max-w-[170px]'}>
          <AppText
            variant={isWide ? 'bodyStrong' : 'captionStrong'}
            numberOfLines={isWide ? 2 : 1}
            className="text-left"
          >
            {team.name}
          </AppText>
          <View className="flex-row items-center gap-1">
            {isLeading && <Crown size={12} color={color} />}
            <AppText
              variant="footnote"
              tone={isOwn ? 'highlight' : 'textSubtle'}
              numberOfLines={1}
              className="shrink"
            >
              {isOwn ? 'You' : describeOwner(team)}
            </AppText>
          </View>
        </View>
        {isWide && budget}
      </View>
      {!isWide && budget}
      <ProgressBar value={getRemainingBudget(team)} total={team.budget} color={color} />
      <View className="flex-row justify-between gap-3">
        <AppText variant="footnote" tone="textSubtle">
          {limitText}
        </AppText>
        <AppText variant="footnote" tone="textSubtle">
          {team.squadCount}/{team.maxSquad}
        </AppText>
      </View>
    </Pressable>
  );
});
