import { ActivityIndicator } from 'react-native';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Team } from '../../../../domain/schemas/team';
import { enqueueFailureToast } from '../../../components/Feedback/requestToasts';
import { enqueueToast } from '../../../components/Feedback/toasts';
import { describeBuyer } from '../../../components/HostTools/rowText';
import { useChangeTeamMutation } from '../../../store/api/membershipApi';
import { useAuctionSelector } from '../../../store/hooks';
import { selectTeams } from '../../../store/selectors/auctionSelectors';
import { colors } from '../../../theme/tokens';
import { TeamPickerSheet } from './TeamPickerSheet';

export function ChangeTeamSheet({ auction, onClose }: { auction: Auction; onClose(): void }) {
  const teams = useAuctionSelector(selectTeams, auction.id);
  const [sendChange, request] = useChangeTeamMutation();
  const pendingTeamId = request.isLoading ? request.originalArgs?.teamId : undefined;

  async function changeTeam(team: Team) {
    const { error } = await sendChange({ auctionId: auction.id, teamId: team.id });
    if (error) return enqueueFailureToast(error);
    enqueueToast('success', `You now bid for ${team.name}`);
    onClose();
  }

  return (
    <TeamPickerSheet
      title="Change team"
      subtitle="You can change until your first bid."
      teams={teams.filter(team => team.ownerUserId === null || team.id === pendingTeamId)}
      getRowProps={team => ({
        subtitle: describeBuyer(auction, team),
        isDisabled: request.isLoading,
        trailing:
          team.id === pendingTeamId ? <ActivityIndicator color={colors.actionText} /> : undefined,
        onPress: () => changeTeam(team),
      })}
      onClose={onClose}
    />
  );
}
