import { lowerFirst, upperFirst } from 'es-toolkit';
import { View } from 'react-native';
import { formatInteger } from '../../../domain/amountFormat';
import { getLotCount, hasEnded } from '../../../domain/auctionState';
import type { Auction } from '../../../domain/schemas/auction';
import { FORMAT_WORDING } from '../../../domain/wording';
import { AuctionLoader } from '../../components/Auction/AuctionLoader';
import { SegmentedTabs } from '../../components/Input/SegmentedTabs';
import { Screen } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { SyncBanners } from '../../components/Sync/SyncBanners';
import { formatStartTime } from '../../components/Text/dateFormat';
import { useServerClock } from '../../hooks/useServerClock';
import type { RootScreenProps, RootStackParams } from '../../navigation/routes';
import { EndedNotice } from './EndedNotice';
import { LotsTab } from './Lots/LotsTab';
import { SetupFooter } from './SetupFooter';
import { SetupMenu } from './SetupMenu';
import { ShareTab } from './Share/ShareTab';
import { useIsSplit } from './SplitView';
import { TeamsTab } from './Teams/TeamsTab';

type SetupTab = NonNullable<RootStackParams['Setup']['tab']>;

interface SetupContentProps {
  auction: Auction;
  tab: SetupTab;
  onTabChange(tab: SetupTab): void;
}

function describeStatus({ status, scheduledAt }: Auction, now: number): string {
  if (status !== 'scheduled' || scheduledAt === null) return status;
  return `starts ${lowerFirst(formatStartTime(scheduledAt, now))}`;
}

function getTabOptions(auction: Auction): { value: SetupTab; label: string }[] {
  const { teamNoun } = FORMAT_WORDING[auction.format];
  return [
    { value: 'teams', label: `${upperFirst(teamNoun)}s ${auction.teamCount}` },
    { value: 'lots', label: `Lots ${formatInteger(getLotCount(auction))}` },
    { value: 'share', label: 'Share' },
  ];
}

function SetupContent({ auction, tab, onTabChange }: SetupContentProps) {
  const isSplit = useIsSplit();
  const getServerNow = useServerClock();
  const isEditable = !hasEnded(auction);

  return (
    <Screen isFullWidth={isSplit}>
      <ScreenHeader
        title={auction.name}
        subtitle={`Setup · ${describeStatus(auction, getServerNow())}`}
        actions={<SetupMenu auction={auction} />}
      />
      <View className="gap-2 px-gutter pb-2">
        <SyncBanners auctionId={auction.id} />
        {isEditable && (
          <SegmentedTabs options={getTabOptions(auction)} value={tab} onChange={onTabChange} />
        )}
      </View>
      {isEditable ? (
        <>
          {tab === 'teams' && (
            <TeamsTab auction={auction} onOpenShareTab={() => onTabChange('share')} />
          )}
          {tab === 'lots' && <LotsTab auction={auction} />}
          {tab === 'share' && <ShareTab auction={auction} />}
          <SetupFooter auction={auction} />
        </>
      ) : (
        <EndedNotice auction={auction} />
      )}
    </Screen>
  );
}

export function SetupScreen({ navigation, route }: RootScreenProps<'Setup'>) {
  const { auctionId, tab: currentTab = 'teams' } = route.params;
  return (
    <AuctionLoader auctionId={auctionId} title="Setup" skeletonHeights={[46, 44, 360]}>
      {auction => (
        <SetupContent
          auction={auction}
          tab={currentTab}
          onTabChange={tab => navigation.setParams({ tab })}
        />
      )}
    </AuctionLoader>
  );
}
