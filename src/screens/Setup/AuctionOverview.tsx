import { useNavigation } from '@react-navigation/native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { formatAuctionAmount, formatInteger } from '../../../domain/amountFormat';
import { getLotCount, isBeforeStart } from '../../../domain/auctionState';
import type { Auction } from '../../../domain/schemas/auction';
import { FORMAT_WORDING } from '../../../domain/wording';
import { FormatIcon } from '../../components/Auction/FormatIcon';
import { StatusBadge } from '../../components/Auction/StatusBadge';
import { ActionButton } from '../../components/Button/ActionButton';
import { FigureRow } from '../../components/HostTools/FigureRow';
import { ReadinessList } from '../../components/HostTools/ReadinessList';
import { describeBidTimer } from '../../components/HostTools/rowText';
import { SQUAD_SIZE_LABELS } from '../../components/HostTools/teamForm';
import { RowGroup, SpotlightCard } from '../../components/Layout/Card';
import { ListRow } from '../../components/Layout/ListRow';
import { AppText } from '../../components/Text/AppText';
import { useReadinessIssues } from '../../hooks/useReadinessIssues';
import { useIssueNavigation } from './useIssueNavigation';

function SettingRow({ title, value }: { title: string; value: string }) {
  return <ListRow title={title} trailing={<AppText variant="bodyStrong">{value}</AppText>} />;
}

export function AuctionOverview({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  const issues = useReadinessIssues(auction);
  const openIssueSubject = useIssueNavigation(auction);
  const { format, unit } = auction;
  const { name: formatName, teamNoun, lotNoun } = FORMAT_WORDING[format];

  return (
    <>
      <SpotlightCard className="gap-3 px-5 pb-5 pt-3">
        <ListRow
          title={formatName}
          subtitle={auction.sport}
          leading={<FormatIcon format={format} />}
          trailing={<StatusBadge status={auction.status} />}
        />
        <FigureRow
          figures={[
            { label: `${teamNoun}s`, value: formatInteger(auction.teamCount) },
            { label: `${lotNoun}s`, value: formatInteger(getLotCount(auction)) },
            { label: 'Owners joined', value: formatInteger(auction.claimedTeamCount) },
          ]}
        />
      </SpotlightCard>
      {isBeforeStart(auction) && issues.length > 0 && (
        <ReadinessList issues={issues} onSelect={openIssueSubject} />
      )}
      <RowGroup>
        <SettingRow title="Budget" value={formatAuctionAmount(auction.defaultBudget, unit)} />
        <SettingRow
          title={SQUAD_SIZE_LABELS[format]}
          value={formatInteger(auction.defaultMaxSquad)}
        />
        <SettingRow
          title="Minimum increment"
          value={formatAuctionAmount(auction.increment, unit)}
        />
        <SettingRow title="Bid timer" value={describeBidTimer(auction)} />
      </RowGroup>
      <ActionButton
        label="Edit auction"
        icon={Settings2}
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('EditAuction', { auctionId: auction.id })}
      />
    </>
  );
}
