import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { hasEnded } from '../../../domain/auctionState';
import type { Squad } from '../../../domain/report/buildReport';
import type { Auction } from '../../../domain/schemas/auction';
import { FORMAT_WORDING } from '../../../domain/wording';
import { AuctionLoader } from '../../components/Auction/AuctionLoader';
import { IconButton } from '../../components/Button/IconButton';
import { LoadingState } from '../../components/Feedback/LoadingState';
import { StateMessage } from '../../components/Feedback/StateMessage';
import { Screen, ScreenBody } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { SyncBanners } from '../../components/Sync/SyncBanners';
import { formatDay } from '../../components/Text/dateFormat';
import { useServerClock } from '../../hooks/useServerClock';
import type { RootScreenProps } from '../../navigation/routes';
import { useAuctionSelector } from '../../store/hooks';
import { selectOwnTeam } from '../../store/selectors/auctionSelectors';
import { ExportButtons } from './ExportButtons';
import { ReportMenu } from './ReportMenu';
import { ReportPanes } from './ReportPanes';
import { SquadShareSheet } from './SquadShareSheet';
import { useReport } from './useReport';

const SKELETON_HEIGHTS = [104, 76, 330];

function UnloadedReport({ hasFailed }: { hasFailed: boolean }) {
  return (
    <ScreenBody>
      <LoadingState subject="the report" hasFailed={hasFailed} skeletonHeights={SKELETON_HEIGHTS} />
    </ScreenBody>
  );
}

function EmptyReport({ auction }: { auction: Auction }) {
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const wording = hasEnded(auction)
    ? { title: 'No results', message: `This auction ended before any ${lotNoun} was sold.` }
    : {
        title: 'No results yet',
        message: `Spending, squads and top sales appear here once the first ${lotNoun} is sold.`,
      };
  return (
    <ScreenBody>
      <StateMessage icon={ChartColumn} {...wording} />
    </ScreenBody>
  );
}

function AuctionReport({ auction }: { auction: Auction }) {
  const { report, hasFailed } = useReport(auction.id);
  const ownTeam = useAuctionSelector(selectOwnTeam, auction.id);
  const getServerNow = useServerClock();
  const [sharedSquad, setSharedSquad] = useState<Squad | null>(null);
  const now = getServerNow();
  const ownSquad = report?.squads.find(squad => squad.team.id === ownTeam?.id);

  function renderContent() {
    if (!report) return <UnloadedReport hasFailed={hasFailed} />;
    if (report.soldCount + report.unsoldLots.length === 0) return <EmptyReport auction={auction} />;
    return (
      <>
        <ReportPanes auction={auction} report={report} onShareSquad={setSharedSquad} />
        <ExportButtons auction={auction} report={report} />
      </>
    );
  }

  return (
    <Screen isFullWidth>
      <ScreenHeader
        title="Report"
        subtitle={`${auction.name} · ${formatDay(auction.endedAt ?? now, now)}`}
        actions={
          <>
            {ownSquad && ownSquad.sales.length > 0 && (
              <IconButton
                icon={Share}
                label="Share my squad"
                onPress={() => setSharedSquad(ownSquad)}
              />
            )}
            <ReportMenu auction={auction} />
          </>
        }
      />
      <View className="px-gutter pb-2">{report && <SyncBanners auctionId={auction.id} />}</View>
      {renderContent()}
      {sharedSquad && (
        <SquadShareSheet
          auction={auction}
          squad={sharedSquad}
          onClose={() => setSharedSquad(null)}
        />
      )}
    </Screen>
  );
}

export function ReportScreen({ route }: RootScreenProps<'Report'>) {
  return (
    <AuctionLoader
      auctionId={route.params.auctionId}
      title="Report"
      skeletonHeights={SKELETON_HEIGHTS}
    >
      {auction => <AuctionReport auction={auction} />}
    </AuctionLoader>
  );
}
