import Eye from 'lucide-react-native/icons/eye';
import Gavel from 'lucide-react-native/icons/gavel';
import { View } from 'react-native';
import type { Participant } from '../../../domain/schemas/participant';
import type { Team } from '../../../domain/schemas/team';
import { useAuctionSelector } from '../../store/hooks';
import { selectTeams } from '../../store/selectors/auctionSelectors';
import { colors } from '../../theme/tokens';
import { TeamShield } from '../Artwork/TeamShield';
import { ListRow } from '../Layout/ListRow';

export function useParticipantTeam({ auctionId, teamId }: Participant): Team | undefined {
  return useAuctionSelector(selectTeams, auctionId).find(team => team.id === teamId);
}

export function describeParticipant({ role }: Participant, team: Team | undefined): string {
  if (!team) return role === 'host' ? 'Host' : 'Watching';
  const biddingText = team.isPlaceholder ? 'Bidding' : `Bids for ${team.name}`;
  return role === 'host' ? `Host · ${biddingText}` : biddingText;
}

function RoleIcon({ isHost }: { isHost: boolean }) {
  const Icon = isHost ? Gavel : Eye;
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-action/20">
      <Icon size={18} color={isHost ? colors.highlight : colors.actionText} />
    </View>
  );
}

export function ParticipantRow({
  participant,
  onPress,
}: {
  participant: Participant;
  onPress(): void;
}) {
  const team = useParticipantTeam(participant);
  const isHost = participant.role === 'host';
  const hasActions = !isHost || team !== undefined;
  return (
    <ListRow
      title={participant.displayName}
      subtitle={describeParticipant(participant, team)}
      leading={team ? <TeamShield team={team} /> : <RoleIcon isHost={isHost} />}
      onPress={hasActions ? onPress : undefined}
    />
  );
}
