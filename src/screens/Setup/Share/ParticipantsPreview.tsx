import { useState } from 'react';
import { View } from 'react-native';
import { formatInteger } from '../../../../domain/amountFormat';
import type { Auction } from '../../../../domain/schemas/auction';
import { ParticipantActionsSheet } from '../../../components/HostTools/ParticipantActionsSheet';
import { ParticipantRow } from '../../../components/HostTools/ParticipantRow';
import { ParticipantsSheet } from '../../../components/HostTools/ParticipantsSheet';
import { RowGroup } from '../../../components/Layout/Card';
import { ListRow } from '../../../components/Layout/ListRow';
import { AppText } from '../../../components/Text/AppText';
import { SectionLabel } from '../../../components/Text/SectionLabel';
import { useAuctionSelector } from '../../../store/hooks';
import { selectParticipants } from '../../../store/selectors/auctionSelectors';

const MAX_ROW_COUNT = 12;

export function ParticipantsPreview({ auction }: { auction: Auction }) {
  const participants = useAuctionSelector(selectParticipants, auction.id);
  const [isFullListOpen, setIsFullListOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedParticipant = participants.find(({ id }) => id === selectedId);

  return (
    <View className="gap-2">
      <SectionLabel>Who has joined</SectionLabel>
      <RowGroup>
        {participants.slice(0, MAX_ROW_COUNT).map(participant => (
          <ParticipantRow
            key={participant.id}
            participant={participant}
            onPress={() => setSelectedId(participant.id)}
          />
        ))}
        {participants.length > MAX_ROW_COUNT && (
          <ListRow
            title={`See all ${formatInteger(participants.length)}`}
            onPress={() => setIsFullListOpen(true)}
          />
        )}
      </RowGroup>
      {participants.length === 1 && (
        <AppText variant="caption" tone="textSubtle">
          Only you so far. People appear here as they join.
        </AppText>
      )}
      {selectedParticipant && (
        <ParticipantActionsSheet
          participant={selectedParticipant}
          onClose={() => setSelectedId(null)}
        />
      )}
      {isFullListOpen && (
        <ParticipantsSheet auction={auction} onClose={() => setIsFullListOpen(false)} />
      )}
    </View>
  );
}
