import type { WordingSettings } from '../../../domain/activityWording';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import type { Report, RoleSpend, Squad } from '../../../domain/report/buildReport';
import type { Lot } from '../../../domain/schemas/lot';
import { FORMAT_WORDING } from '../../../domain/wording';

type RowContent = { key: string } & (
  | { kind: 'team' | 'squadSummary'; squad: Squad }
  | { kind: 'lot'; lot: Lot; subtitle: string | null }
  | { kind: 'role'; roleSpend: RoleSpend; totalSpent: number }
);

interface SectionHeading {
  title: string;
  note?: string;
}

/** The first row of a section carries its heading. */
export type ReportRow = RowContent & { heading: SectionHeading | null; isLast: boolean };

function buildSection(heading: SectionHeading, contents: RowContent[]): ReportRow[] {
  return contents.map((content, index) => ({
    ...content,
    heading: index === 0 ? heading : null,
    isLast: index === contents.length - 1,
  }));
}

function buildLotContent(keyPrefix: string, lot: Lot, subtitle = lot.role): RowContent {
  return { key: `${keyPrefix}/${lot.id}`, kind: 'lot', lot, subtitle };
}

function buildTeamContents(squad: Squad, isExpanded: boolean): RowContent[] {
  const teamContent: RowContent = { key: `team/${squad.team.id}`, kind: 'team', squad };
  if (!isExpanded) return [teamContent];
  return [
    teamContent,
    { key: `summary/${squad.team.id}`, kind: 'squadSummary', squad },
    ...squad.sales.map(({ lot }) => buildLotContent('squad', lot)),
  ];
}

/** The whole report as one flat list, so that only the visible rows are rendered. */
export function buildReportRows(
  { squads, topSales, roleSpends, unsoldLots, totalSpent }: Report,
  { format, unit }: WordingSettings,
  expandedTeamIds: readonly string[],
): ReportRow[] {
  return [
    ...buildSection(
      { title: 'Spend against budget', note: `${formatAuctionAmount(totalSpent, unit)} spent` },
      squads.flatMap(squad => buildTeamContents(squad, expandedTeamIds.includes(squad.team.id))),
    ),
    ...buildSection(
      { title: 'Top sales' },
      topSales.map(({ lot, team }) => buildLotContent('top', lot, team.name)),
    ),
    ...buildSection(
      { title: 'Spend by role' },
      roleSpends.map(roleSpend => ({
        key: `role/${roleSpend.role ?? ''}`,
        kind: 'role',
        roleSpend,
        totalSpent,
      })),
    ),
    ...buildSection(
      { title: `Unsold ${FORMAT_WORDING[format].lotNoun}s`, note: 'Base price' },
      unsoldLots.map(lot => buildLotContent('unsold', lot)),
    ),
  ];
}

export function buildSquadRows({ sales }: Squad): ReportRow[] {
  return buildSection(
    { title: 'Squad' },
    sales.map(({ lot }) => buildLotContent('squad', lot)),
  );
}
