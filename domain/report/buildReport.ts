import { orderBy, sumBy } from 'es-toolkit';
import { indexById } from '../auctionState';
import type { Lot } from '../schemas/lot';
import type { Team } from '../schemas/team';

const TOP_SALE_COUNT = 5;

export interface ReportSale {
  lot: Lot;
  team: Team;
  price: number;
}

export interface Squad {
  team: Team;
  /** Highest price first. */
  sales: ReportSale[];
  spent: number;
}

export interface RoleSpend {
  /** Null for the sold lots that have no role. */
  role: string | null;
  soldCount: number;
  spent: number;
}

export interface Report {
  soldCount: number;
  totalSpent: number;
  /** Rounded to a whole amount. Null while nothing is sold. */
  averagePrice: number | null;
  /** Highest price first, so the first is the highest sale. */
  topSales: ReportSale[];
  /** One for each team, highest spend first. */
  squads: Squad[];
  /** Highest spend first. Empty if no sold lot has a role. */
  roleSpends: RoleSpend[];
  unsoldLots: Lot[];
}

function sumPrices(sales: ReportSale[]): number {
  return sumBy(sales, sale => sale.price);
}

/** Returns a Map, because a key is the host's text and may be "constructor" or "__proto__". */
function groupSales<Key>(sales: ReportSale[], getKey: (sale: ReportSale) => Key) {
  const salesByKey = new Map<Key, ReportSale[]>();
  for (const sale of sales) {
    const key = getKey(sale);
    const group = salesByKey.get(key) ?? [];
    group.push(sale);
    salesByKey.set(key, group);
  }
  return salesByKey;
}

function listSales(teams: readonly Team[], lots: readonly Lot[]): ReportSale[] {
  const teamsById = indexById(teams);
  const sales = lots.flatMap(lot => {
    const team = lot.soldToTeamId && teamsById[lot.soldToTeamId];
    return team && lot.soldPrice !== null ? [{ lot, team, price: lot.soldPrice }] : [];
  });
  return orderBy(sales, ['price'], ['desc']);
}

function listSquads(teams: readonly Team[], allSales: ReportSale[]): Squad[] {
  const salesByTeamId = groupSales(allSales, sale => sale.team.id);
  const squads = teams.map(team => {
    const sales = salesByTeamId.get(team.id) ?? [];
    return { team, sales, spent: sumPrices(sales) };
  });
  return orderBy(squads, ['spent'], ['desc']);
}

/** "Batter" and "batter" are one role, spelled as on its most expensive lot. */
function listRoleSpends(sales: ReportSale[]): RoleSpend[] {
  if (sales.every(sale => sale.lot.role === null)) return [];
  const salesByRole = groupSales(sales, sale => sale.lot.role?.toLowerCase());
  const roleSpends = Array.from(salesByRole.values(), roleSales => ({
    role: roleSales[0]?.lot.role ?? null,
    soldCount: roleSales.length,
    spent: sumPrices(roleSales),
  }));
  return orderBy(roleSpends, ['spent'], ['desc']);
}

/** Equal prices keep the order of `lots`, and equal spends the order of `teams`. */
export function buildReport(teams: readonly Team[], lots: readonly Lot[]): Report {
  const sales = listSales(teams, lots);
  const totalSpent = sumPrices(sales);
  return {
    soldCount: sales.length,
    totalSpent,
    averagePrice: sales.length > 0 ? Math.round(totalSpent / sales.length) : null,
    topSales: sales.slice(0, TOP_SALE_COUNT),
    squads: listSquads(teams, sales),
    roleSpends: listRoleSpends(sales),
    unsoldLots: lots.filter(lot => lot.status === 'unsold'),
  };
}
