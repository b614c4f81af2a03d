import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Report, Squad } from '../../../domain/report/buildReport';
import type { Auction } from '../../../domain/schemas/auction';
import type { Lot } from '../../../domain/schemas/lot';
import { SaleSheet } from '../../components/HostTools/SaleSheet';
import { SpotlightCard } from '../../components/Layout/Card';
import { usePaneCount } from '../../hooks/usePaneCount';
import { useAuctionSelector } from '../../store/hooks';
import { selectIsHost, selectOwnTeam } from '../../store/selectors/auctionSelectors';
import { ReportList } from './ReportList';
import { buildReportRows, buildSquadRows } from './reportRows';
import { ReportSummary } from './ReportSummary';
import { SquadHeading } from './SquadHeading';
import { SquadSummaryRow } from './SquadSummaryRow';

interface ReportPanesProps {
  auction: Auction;
  report: Report;
  onShareSquad(squad: Squad): void;
}

/** On a phone, squads expand inside the list. On a tablet, one squad shows in a pane beside it. */
export function ReportPanes({ auction, report, onShareSquad }: ReportPanesProps) {
  const { id: auctionId, format, unit, status } = auction;
  const hasDetailPane = usePaneCount() > 1;
  const isHost = useAuctionSelector(selectIsHost, auctionId);
  const ownTeam = useAuctionSelector(selectOwnTeam, auctionId);
  const [selectedTeamId, setSelectedTeamId] = useState(ownTeam?.id);
  const [expandedTeamIds, setExpandedTeamIds] = useState<string[]>([]);
  const [editedLot, setEditedLot] = useState<Lot | null>(null);

  const rows = useMemo(
    () => buildReportRows(report, { format, unit }, hasDetailPane ? [] : expandedTeamIds),
    [report, format, unit, hasDetailPane, expandedTeamIds],
  );
  const selectedSquad = report.squads.find(squad => squad.team.id === selectedTeamId);
  const detailSquad = hasDetailPane ? (selectedSquad ?? report.squads[0]) : undefined;
  const toggleTeam = (teamId: string) => setExpandedTeamIds(xor(expandedTeamIds, [teamId]));
  const listProps = {
    auction,
    openTeamIds: detailSquad ? [detailSquad.team.id] : expandedTeamIds,
    onPressTeam: hasDetailPane ? setSelectedTeamId : toggleTeam,
    onPressLot: isHost && status !== 'cancelled' ? setEditedLot : undefined,
    onShareSquad,
  };

  return (
    <View className="flex-1 flex-row">
      <ReportList
        {...listProps}
        header={<ReportSummary auction={auction} report={report} />}
        rows={rows}
      />
      {detailSquad && (
        <View key={detailSquad.team.id} className="-ml-gutter flex-1">
          <ReportList
            {...listProps}
            header={
              <SpotlightCard className="mx-gutter gap-1 px-5 pb-2 pt-5">
                <SquadHeading squad={detailSquad} unit={unit} />
                <SquadSummaryRow auction={auction} squad={detailSquad} onShare={onShareSquad} />
              </SpotlightCard>
            }
            rows={buildSquadRows(detailSquad)}
          />
        </View>
      )}
      {editedLot && (
        <SaleSheet auction={auction} lot={editedLot} onClose={() => setEditedLot(null)} />
      )}
    </View>
  );
}
