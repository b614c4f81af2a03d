import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Team } from '../../../../domain/schemas/team';
import { useStageSizes } from '../useStageSizes';
import { getTeamGridLayout, GRID_GAP } from './teamGridLayout';

const ROW_HEIGHT = 46;

/** One button for each team, in as many rows as the window allows. Further columns scroll. */
export function TeamGrid({
  teams,
  renderTeam,
}: {
  teams: Team[];
  renderTeam(team: Team, isWide: boolean): ReactElement;
}) {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const maxRowCount = useStageSizes().teamGridRowCount;
  const { columns, rowCount, columnWidth, isWide } = getTeamGridLayout(teams, {
    width,
    maxRowCount,
  });
  return (
    <View
      style={{ height: rowCount * (ROW_HEIGHT + GRID_GAP) - GRID_GAP, marginRight: -GRID_GAP }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <FlashList
        horizontal
        data={columns}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item: columnTeams }) => (
          <View style={{ width: columnWidth, paddingRight: GRID_GAP, gap: GRID_GAP }}>
            {columnTeams.map(team => (
              <View key={team.id} style={{ height: ROW_HEIGHT }}>
                {renderTeam(team, isWide)}
              </View>
            ))}
          </View>
        )}
      />
    </View>
  );
}
