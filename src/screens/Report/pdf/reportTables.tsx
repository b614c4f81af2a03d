/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { upperFirst } from 'es-toolkit';
import type { ComponentChildren } from 'preact';
import { formatAuctionAmount, formatInteger } from '../../../../domain/amountFormat';
import { getTeamColor, colors } from '../../../../domain/palette';
import type { Report, Squad } from '../../../../domain/report/buildReport';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import type { Team } from '../../../../domain/schemas/team';
import { FORMAT_WORDING, formatCount } from '../../../../domain/wording';
import { describeSquad, getRoleName } from '../reportWording';
import { PrintedBar, PrintedShield } from './artwork';

interface PdfColumn {
  heading: string;
  /** In pixels; a longer amount widens its column. Columns without one share the rest. */
  width?: number;
  isNumeric?: boolean;
}

export interface PdfTable {
  title: string;
  note?: string;
  /** The team whose shield stands before the title. */
  team?: Team;
  columns: PdfColumn[];
  /** One cell for each column. */
  rows: ComponentChildren[][];
}

function defineNumericColumn(heading: string, width = 92): PdfColumn {
  return { heading, width, isNumeric: true };
}

/** `bdi` keeps a right-to-left name from reordering what stands beside it. */
function renderName(name: string | null) {
  return <bdi class="two-lines">{name}</bdi>;
}

function renderTeam(team: Team) {
  return (
    <>
      <PrintedShield team={team} size={20} />
      {renderName(team.name)}
    </>
  );
}

function renderPrice(amount: number, { unit }: Auction) {
  return <b>{formatAuctionAmount(amount, unit)}</b>;
}

function defineLotColumns(lots: Lot[], { format }: Auction): PdfColumn[] {
  return [
    { heading: FORMAT_WORDING[format].capitalizedLotNoun },
    { heading: lots.some(lot => lot.role !== null) ? 'Role' : '', width: 170 },
    defineNumericColumn('Base price'),
  ];
}

function renderLotCells({ label, role, basePrice }: Lot, { unit }: Auction) {
  return [renderName(label), renderName(role), formatAuctionAmount(basePrice, unit)];
}

function buildSpendTable({ squads }: Report, auction: Auction): PdfTable {
  return {
    title: 'Spend against budget',
    columns: [
      { heading: upperFirst(FORMAT_WORDING[auction.format].teamNoun) },
      { heading: 'Budget used', width: 104 },
      defineNumericColumn('Squad', 54),
      ...['Spent', 'Budget', 'Left'].map(heading => defineNumericColumn(heading)),
    ],
    rows: squads.map(({ team, sales, spent }) => [
      renderTeam(team),
      <PrintedBar value={spent} total={team.budget} color={getTeamColor(team.colorIndex)} />,
      formatInteger(sales.length),
      renderPrice(spent, auction),
      formatAuctionAmount(team.budget, auction.unit),
      formatAuctionAmount(team.budget - spent, auction.unit),
    ]),
  };
}

function buildTopSalesTable({ topSales }: Report, auction: Auction): PdfTable {
  return {
    title: 'Top sales',
    columns: [
      { heading: FORMAT_WORDING[auction.format].capitalizedLotNoun },
      { heading: 'Bought by', width: 288 },
      defineNumericColumn('Price'),
    ],
    rows: topSales.map(({ lot, team, price }) => [
      renderName(lot.label),
      renderTeam(team),
      renderPrice(price, auction),
    ]),
  };
}

function buildRoleTable({ roleSpends, totalSpent }: Report, auction: Auction): PdfTable {
  return {
    title: 'Spend by role',
    columns: [
      { heading: 'Role' },
      { heading: 'Share of spend', width: 234 },
      defineNumericColumn('Sold', 54),
      defineNumericColumn('Spent'),
    ],
    rows: roleSpends.map(roleSpend => [
      renderName(getRoleName(roleSpend)),
      <PrintedBar value={roleSpend.spent} total={totalSpent} color={colors.action} />,
      formatInteger(roleSpend.soldCount),
      renderPrice(roleSpend.spent, auction),
    ]),
  };
}

function buildSquadTable(squad: Squad, auction: Auction): PdfTable {
  const { team, sales, spent } = squad;
  return {
    title: team.name,
    note: `${formatAuctionAmount(spent, auction.unit)} spent · ${describeSquad(squad, auction)}`,
    team,
    columns: [
      ...defineLotColumns(
        sales.map(sale => sale.lot),
        auction,
      ),
      defineNumericColumn('Price'),
    ],
    rows: sales.map(({ lot, price }) => [
      ...renderLotCells(lot, auction),
      renderPrice(price, auction),
    ]),
  };
}

function buildUnsoldTable({ unsoldLots }: Report, auction: Auction): PdfTable {
  return {
    title: 'Unsold',
    note: formatCount(unsoldLots.length, FORMAT_WORDING[auction.format].lotNoun),
    columns: defineLotColumns(unsoldLots, auction),
    rows: unsoldLots.map(lot => renderLotCells(lot, auction)),
  };
}

export function buildReportTables(auction: Auction, report: Report): PdfTable[] {
  return [
    buildSpendTable(report, auction),
    buildTopSalesTable(report, auction),
    buildRoleTable(report, auction),
    ...report.squads.map(squad => buildSquadTable(squad, auction)),
    buildUnsoldTable(report, auction),
  ];
}
