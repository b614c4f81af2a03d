import type { Team } from '../../../../domain/schemas/team';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { Divider, RowGroup } from '../../../components/Layout/Card';
import { ListRow, type ListRowProps } from '../../../components/Layout/ListRow';
import { Sheet } from '../../../components/Sheet/Sheet';
import { SheetList } from '../../../components/Sheet/SheetList';

/** A longer list fills the screen and is virtualised. */
const MAX_INLINE_TEAM_COUNT = 8;

interface TeamPickerSheetProps {
  title: string;
  subtitle: string;
  teams: Team[];
  getRowProps(team: Team): Omit<ListRowProps, 'title' | 'leading'>;
  onClose(): void;
}

export function TeamPickerSheet({ teams, getRowProps, ...sheetProps }: TeamPickerSheetProps) {
  const isLongList = teams.length > MAX_INLINE_TEAM_COUNT;
  const renderTeam = (team: Team) => (
    <ListRow
      key={team.id}
      title={team.name}
      leading={<TeamShield team={team} />}
      {...getRowProps(team)}
    />
  );
  return (
    <Sheet {...sheetProps} isFullHeight={isLongList}>
      {isLongList ? (
        <SheetList
          data={teams}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => renderTeam(item)}
        />
      ) : (
        <RowGroup>{teams.map(renderTeam)}</RowGroup>
      )}
    </Sheet>
  );
}
