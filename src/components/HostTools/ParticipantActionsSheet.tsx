import Unlink from 'lucide-react-native/icons/unlink';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import type { Participant } from '../../../domain/schemas/participant';
import { RowGroup } from '../Layout/Card';
import { ListRow } from '../Layout/ListRow';
import { Sheet } from '../Sheet/Sheet';
import { ConfirmOpSheet } from './ConfirmOpSheet';
import { describeParticipant, useParticipantTeam } from './ParticipantRow';
import { ReleaseTeamSheet } from './ReleaseTeamSheet';

interface ParticipantActionsSheetProps {
  participant: Participant;
  onClose(): void;
}

export function ParticipantActionsSheet({ participant, onClose }: ParticipantActionsSheetProps) {
  const team = useParticipantTeam(participant);
  const [step, setStep] = useState<'menu' | 'release' | 'remove'>('menu');
  const { auctionId, displayName, userId, role } = participant;

  if (step === 'release' && team) return <ReleaseTeamSheet team={team} onClose={onClose} />;
  if (step === 'remove') {
    return (
      <ConfirmOpSheet
        auctionId={auctionId}
        op={{ type: 'removeParticipant', userId }}
        title={`Remove ${displayName}?`}
        message="They leave the auction at once. Any purchases stay. Replace the code too if they should not join with it again."
        confirmLabel="Remove"
        successMessage={`${displayName} removed`}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={displayName} subtitle={describeParticipant(participant, team)} onClose={onClose}>
      <RowGroup>
        {team && (
          <ListRow
            icon={Unlink}
            title={`Release ${team.name}`}
            onPress={() => setStep('release')}
          />
        )}
        {role !== 'host' && (
          <ListRow
            icon={UserX}
            title="Remove from the auction"
            isDestructive
            onPress={() => setStep('remove')}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
