import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { formatJoinCode } from '../../../../domain/invitation';
import { formatSetupCounts, type ReadinessIssue } from '../../../../domain/readiness';
import type { Auction } from '../../../../domain/schemas/auction';
import { Banner } from '../../../components/Feedback/Banner';
import { ReadinessList } from '../../../components/HostTools/ReadinessList';
import { RowGroup } from '../../../components/Layout/Card';
import { ListRow } from '../../../components/Layout/ListRow';
import { usePaywall } from '../../../hooks/usePaywall';
import { useReadinessIssues } from '../../../hooks/useReadinessIssues';
import { useWatchAccessQuery } from '../../../store/api/auctionsApi';

/** What the host can still do before Start. */
export function HostChecklist({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  const issues = useReadinessIssues(auction);
  const code = useWatchAccessQuery(auction.id).data?.value?.code;

  function openSetup(tab: 'teams' | 'lots' | 'share') {
    navigation.navigate('Setup', { auctionId: auction.id, tab }, { pop: true });
  }

  function resolveIssue({ subject }: ReadinessIssue) {
    if (subject === 'plan') openPaywall({ reason: 'teamLimit', teamCount: auction.teamCount });
    else openSetup(subject);
  }

  return (
    <>
      {!issues.some(issue => issue.isBlocker) && (
        <Banner
          icon={CircleCheck}
          tone="success"
          title="Ready to start."
          message={`${formatSetupCounts(auction)}.`}
        />
      )}
      {issues.length > 0 && <ReadinessList issues={issues} onSelect={resolveIssue} />}
      <RowGroup>
        <ListRow
          icon={UserRoundPlus}
          title="Invite people"
          subtitle={code ? `Join code ${formatJoinCode(code)}` : 'Share the join code'}
          onPress={() => openSetup('share')}
        />
      </RowGroup>
    </>
  );
}
