import { View } from 'react-native';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getRemainingBudget } from '../../../../domain/bidding';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Team } from '../../../../domain/schemas/team';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { ListRow } from '../../../components/Layout/ListRow';
import { AppText } from '../../../components/Text/AppText';

/** A longer amount in the display font would crowd out the team's name. */
const MAX_DISPLAY_AMOUNT_LENGTH = 10;

export function describeOwner({ hostId }: Auction, team: Team): string {
  if (team.ownerUserId === null) return 'No owner yet';
  if (team.ownerUserId === hostId) return 'Owned by you';
  return team.ownerName === team.name ? 'Joined with the code' : `Owned by ${team.ownerName}`;
}

interface TeamRowProps {
  auction: Auction;
  team: Team;
  onPress(): void;
}

export function TeamRow({ auction, team, onPress }: TeamRowProps) {
  const budgetText = formatAuctionAmount(getRemainingBudget(team), auction.unit);
  return (
    <ListRow
      title={team.name}
      subtitle={describeOwner(auction, team)}
      leading={<TeamShield team={team} size={40} />}
      trailing={
        <View className="items-end">
          <AppText
            variant={
              budgetText.length > MAX_DISPLAY_AMOUNT_LENGTH ? 'captionStrong' : 'displaySmall'
            }
          >
            {budgetText}
          </AppText>
          <AppText variant="footnote" tone="textSubtle">
            Squad {team.squadCount}/{team.maxSquad}
          </AppText>
        </View>
      }
      onPress={onPress}
    />
  );
}
