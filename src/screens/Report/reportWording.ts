import type { WordingSettings } from '../../../domain/activityWording';
import { formatAuctionAmount, formatInteger } from '../../../domain/amountFormat';
import type { Report, RoleSpend, Squad } from '../../../domain/report/buildReport';
import { FORMAT_WORDING, formatCount } from '../../../domain/wording';

export function listKeyFigures(report: Report, { unit }: WordingSettings) {
  const { soldCount, unsoldLots, averagePrice } = report;
  return [
    { label: 'Sold', value: formatInteger(soldCount) },
    { label: 'Unsold', value: formatInteger(unsoldLots.length) },
    {
      label: 'Average price',
      value: averagePrice === null ? '–' : formatAuctionAmount(averagePrice, unit),
    },
  ];
}

/** "11 of 15 players · 50 left". */
export function describeSquad({ team, sales, spent }: Squad, { format, unit }: WordingSettings) {
  const squadSize = formatCount(team.maxSquad, FORMAT_WORDING[format].lotNoun);
  const remainingBudget = formatAuctionAmount(team.budget - spent, unit);
  return `${formatInteger(sales.length)} of ${squadSize} · ${remainingBudget} left`;
}

export function getRoleName({ role }: RoleSpend): string {
  return role ?? 'No role';
}
