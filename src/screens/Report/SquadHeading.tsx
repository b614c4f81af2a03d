import { View } from 'react-native';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import type { Squad } from '../../../domain/report/buildReport';
import type { AmountUnit } from '../../../domain/schemas/auction';
import { TeamShield } from '../../components/Artwork/TeamShield';
import { ProgressBar } from '../../components/Feedback/ProgressBar';
import { AppText } from '../../components/Text/AppText';
import { getTeamColor } from '../../theme/tokens';

/** A team's shield, name, owner and spend, above its squad. */
export function SquadHeading({ squad: { team, spent }, unit }: { squad: Squad; unit: AmountUnit }) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3 pb-1">
        <TeamShield team={team} size={60} />
        <View className="flex-1">
          <AppText role="heading" variant="displayMedium" className="text-left uppercase">
            {team.name}
          </AppText>
          {team.ownerName !== null && team.ownerName !== team.name && (
            <AppText variant="caption" tone="textSubtle" numberOfLines={1}>
              Owner: {team.ownerName}
            </AppText>
          )}
          <AppText variant="caption" tone="textSubtle">
            <AppText variant="captionStrong">{formatAuctionAmount(spent, unit)}</AppText> spent of{' '}
            {formatAuctionAmount(team.budget, unit)}
          </AppText>
        </View>
      </View>
      <ProgressBar value={spent} total={team.budget} color={getTeamColor(team.colorIndex)} />
    </View>
  );
}
