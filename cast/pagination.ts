import { chunk, groupBy, orderBy } from 'es-toolkit';
import type { CastSale, CastTeam } from '../domain/schemas/castView';

const MAX_TEAM_COUNT_PER_PAGE = 20;
const MAX_SALE_COUNT_PER_CARD = 15;

/** Splits `items` into the fewest groups of at most `maxSize`, as equal in size as chunks can be. */
function chunkEvenly<Item>(items: Item[], maxSize: number): Item[][] {
  if (items.length === 0) return [[]];
  return chunk(items, Math.ceil(items.length / Math.ceil(items.length / maxSize)));
}

export function paginateTeams(teams: CastTeam[]): CastTeam[][] {
  return chunkEvenly(teams, MAX_TEAM_COUNT_PER_PAGE);
}

/** A team's squad, or one part of a squad that is too long for one card. */
export interface SquadPart {
  team: CastTeam;
  sales: CastSale[];
  partIndex: number;
  partCount: number;
}

/** How many rows of cards fit on the stage when the longest card has `saleCount` lines. */
function getMaxRowCount(saleCount: number): number {
  if (saleCount <= 1) return 4;
  if (saleCount <= 3) return 3;
  return saleCount <= 6 ? 2 : 1;
}

/** Lays out the final squads, each in descending order of price, as pages of equal grids. */
export function paginateSquads(teams: CastTeam[], sales: CastSale[]) {
  const salesByTeamId = groupBy(orderBy(sales, ['soldPrice'], ['desc']), sale => sale.soldToTeamId);
  const parts = teams.flatMap<SquadPart>(team =>
    chunkEvenly(salesByTeamId[team.id] ?? [], MAX_SALE_COUNT_PER_CARD).map(
      (partSales, partIndex, { length }) => ({
        team,
        sales: partSales,
        partIndex,
        partCount: length,
      }),
    ),
  );
  const lineCount = Math.max(1, ...parts.map(part => part.sales.length));
  const maxRowCount = getMaxRowCount(lineCount);
  const maxColumnCount = maxRowCount === 4 ? 5 : 4;
  const pages = chunkEvenly(parts, maxRowCount * maxColumnCount);
  const cardCount = Math.max(1, pages[0]?.length ?? 0);
  const rowCount = Math.ceil(cardCount / maxColumnCount);
  return { pages, lineCount, rowCount, columnCount: Math.ceil(cardCount / rowCount) };
}
