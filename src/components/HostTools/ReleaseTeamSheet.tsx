import type { Team } from '../../../domain/schemas/team';
import { ConfirmOpSheet } from './ConfirmOpSheet';

export function ReleaseTeamSheet({ team, onClose }: { team: Team; onClose(): void }) {
  return (
    <ConfirmOpSheet
      auctionId={team.auctionId}
      op={{ type: 'releaseTeam', teamId: team.id }}
      title={`Release ${team.name}?`}
      message={`${team.ownerName ?? 'The owner'} can then only watch. The budget and purchases stay, and anyone with the code can take them over.`}
      confirmLabel="Release"
      successMessage={`${team.name} released`}
      onClose={onClose}
    />
  );
}
