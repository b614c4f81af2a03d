import { useState } from 'react';
import { formatInteger } from '../../../domain/amountFormat';
import { filterByQuery } from '../../../domain/lotSearch';
import type { Auction } from '../../../domain/schemas/auction';
import type { Participant } from '../../../domain/schemas/participant';
import { useAuctionSelector } from '../../store/hooks';
import { selectParticipants } from '../../store/selectors/auctionSelectors';
import { RowGroup } from '../Layout/Card';
import { Sheet } from '../Sheet/Sheet';
import { ParticipantActionsSheet } from './ParticipantActionsSheet';
import { ParticipantRow } from './ParticipantRow';
import { SearchableSheetList } from './SearchableSheetList';

const MAX_ROW_COUNT_WITHOUT_SEARCH = 12;

function searchParticipants(participants: Participant[], query: string): Participant[] {
  return filterByQuery(participants, query, participant => participant.displayName);
}

function formatRoleCounts(participants: Participant[]): string {
  const bidderCount = participants.filter(({ teamId }) => teamId !== null).length;
  const spectatorCount = participants.filter(({ role }) => role === 'spectator').length;
  return `${formatInteger(bidderCount)} bidding · ${formatInteger(spectatorCount)} watching`;
}

/** Lists who has joined, and lets the host release a team or remove a participant. */
export function ParticipantsSheet({ auction, onClose }: { auction: Auction; onClose(): void }) {
  const participants = useAuctionSelector(selectParticipants, auction.id);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedParticipant = participants.find(({ id }) => id === selectedId);
  const hasSearch = participants.length > MAX_ROW_COUNT_WITHOUT_SEARCH;

  const renderParticipant = (participant: Participant) => (
    <ParticipantRow
      key={participant.id}
      participant={participant}
      onPress={() => setSelectedId(participant.id)}
    />
  );

  if (selectedParticipant) {
    return (
      <ParticipantActionsSheet
        participant={selectedParticipant}
        onClose={() => setSelectedId(null)}
      />
    );
  }
  return (
    <Sheet
      title="Who has joined"
      subtitle={formatRoleCounts(participants)}
      isFullHeight={hasSearch}
      onClose={onClose}
    >
      {hasSearch ? (
        <SearchableSheetList
          noun="name"
          items={participants}
          searchItems={searchParticipants}
          renderRow={renderParticipant}
        />
      ) : (
        <RowGroup>{participants.map(renderParticipant)}</RowGroup>
      )}
    </Sheet>
  );
}
