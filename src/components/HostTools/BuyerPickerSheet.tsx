import Shield from 'lucide-react-native/icons/shield';
import { View } from 'react-native';
import { isSquadFull } from '../../../domain/bidding';
import { filterByQuery } from '../../../domain/lotSearch';
import { getLotTitle } from '../../../domain/lotText';
import type { Auction } from '../../../domain/schemas/auction';
import type { Lot } from '../../../domain/schemas/lot';
import type { Team } from '../../../domain/schemas/team';
import { FORMAT_WORDING } from '../../../domain/wording';
import { TeamShield } from '../Artwork/TeamShield';
import { StateMessage } from '../Feedback/StateMessage';
import { OptionRow } from '../Input/OptionRow';
import { Sheet } from '../Sheet/Sheet';
import { describeBuyer } from './rowText';
import { SearchableSheetList } from './SearchableSheetList';

const MAX_TEAM_COUNT_WITHOUT_SEARCH = 12;

interface BuyerPickerSheetProps {
  auction: Auction;
  lot: Lot;
  teams: Team[];
  selectedTeamId: string | undefined;
  onPick(teamId: string): void;
  onClose(): void;
}

function searchTeams(teams: Team[], query: string): Team[] {
  return filterByQuery(teams, query, team => team.name);
}

export function BuyerPickerSheet({
  auction,
  lot,
  teams,
  selectedTeamId,
  onPick,
  onClose,
}: BuyerPickerSheetProps) {
  const { teamNoun } = FORMAT_WORDING[auction.format];
  const hasSearch = teams.length > MAX_TEAM_COUNT_WITHOUT_SEARCH;

  const renderTeam = (team: Team) => (
    <View key={team.id} className="pb-2">
      <OptionRow
        title={team.name}
        subtitle={describeBuyer(auction, team)}
        leading={<TeamShield team={team} />}
        isSelected={team.id === selectedTeamId}
        isDisabled={isSquadFull(team)}
        onPress={() => onPick(team.id)}
      />
    </View>
  );

  return (
    <Sheet
      title={`Pick a ${teamNoun}`}
      subtitle={`Who gets ${getLotTitle(lot)}?`}
      isFullHeight={hasSearch}
      onClose={onClose}
    >
      {teams.length === 0 && (
        <StateMessage
          icon={Shield}
          title={`No ${teamNoun}s yet`}
          message={`Add a ${teamNoun} in Setup first.`}
        />
      )}
      {hasSearch ? (
        <SearchableSheetList
          noun={teamNoun}
          items={teams}
          searchItems={searchTeams}
          renderRow={renderTeam}
        />
      ) : (
        <View>{teams.map(renderTeam)}</View>
      )}
    </Sheet>
  );
}
