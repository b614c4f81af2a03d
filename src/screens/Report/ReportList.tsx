import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Squad } from '../../../domain/report/buildReport';
import type { Auction } from '../../../domain/schemas/auction';
import type { Lot } from '../../../domain/schemas/lot';
import { LotRow } from '../../components/Auction/LotRow';
import { CardRow } from '../../components/Layout/CardRow';
import { AppText } from '../../components/Text/AppText';
import { SectionLabel } from '../../components/Text/SectionLabel';
import type { ReportRow } from './reportRows';
import { RoleSpendRow, TeamSpendRow } from './SpendRows';
import { SquadSummaryRow } from './SquadSummaryRow';

interface ReportListProps {
  auction: Auction;
  header: ReactElement;
  rows: ReportRow[];
  openTeamIds: readonly string[];
  onPressTeam(teamId: string): void;
  onShareSquad(squad: Squad): void;
  /** Omitted where the user cannot change a result. */
  onPressLot?(lot: Lot): void;
}

export function ReportList({
  auction,
  header,
  rows,
  openTeamIds,
  onPressTeam,
  onShareSquad,
  onPressLot,
}: ReportListProps) {
  function renderContent(row: ReportRow) {
    switch (row.kind) {
      case 'team':
        return (
          <TeamSpendRow
            squad={row.squad}
            unit={auction.unit}
            isOpen={openTeamIds.includes(row.squad.team.id)}
            onPress={() => onPressTeam(row.squad.team.id)}
          />
        );
      case 'squadSummary':
        return <SquadSummaryRow auction={auction} squad={row.squad} onShare={onShareSquad} />;
      case 'lot':
        return (
          <LotRow
            lot={row.lot}
            unit={auction.unit}
            subtitle={row.subtitle}
            onPress={onPressLot && (() => onPressLot(row.lot))}
          />
        );
      case 'role':
        return (
          <RoleSpendRow auction={auction} roleSpend={row.roleSpend} totalSpent={row.totalSpent} />
        );
    }
  }

  return (
    <View className="flex-1">
      <FlashList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={<View className="h-4" />}
        renderItem={({ item: row }) => (
          <View className="px-gutter">
            {row.heading && (
              <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-2.5 pt-5">
                <SectionLabel>{row.heading.title}</SectionLabel>
                <AppText variant="caption" tone="textSubtle">
                  {row.heading.note}
                </AppText>
              </View>
            )}
            <CardRow isFirst={row.heading !== null} isLast={row.isLast}>
              {renderContent(row)}
            </CardRow>
          </View>
        )}
      />
    </View>
  );
}
