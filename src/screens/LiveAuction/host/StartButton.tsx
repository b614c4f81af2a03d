import Play from 'lucide-react-native/icons/play';
import type { Auction } from '../../../../domain/schemas/auction';
import { ActionButton } from '../../../components/Button/ActionButton';
import { useHostAction } from '../../../hooks/useHostAction';
import { usePaywall } from '../../../hooks/usePaywall';
import { useReadinessIssues } from '../../../hooks/useReadinessIssues';
import { enqueueOp } from '../../../store/actions/enqueueOps';
import { useAuctionSelector } from '../../../store/hooks';
import { selectIsFresh } from '../../../store/selectors/connectionSelectors';
import { selectIsStartPending } from '../../../store/selectors/opQueueSelectors';
import { ControlHint } from './HostButtons';

export function StartButton({ auction }: { auction: Auction }) {
  const runHostAction = useHostAction(auction.id);
  const openPaywall = usePaywall();
  const isFresh = useAuctionSelector(selectIsFresh, auction.id);
  const isStartPending = useAuctionSelector(selectIsStartPending, auction.id);
  const blockers = useReadinessIssues(auction).filter(issue => issue.isBlocker);
  const needsPlan = blockers.some(issue => issue.subject === 'plan');
  const disabledReason = isFresh
    ? blockers.find(issue => issue.subject !== 'plan')?.message
    : 'Reconnect to start';

  function startAuction() {
    if (needsPlan) openPaywall({ reason: 'teamLimit', teamCount: auction.teamCount });
    else runHostAction(enqueueOp(auction.id, { type: 'start' }));
  }

  return (
    <>
      {disabledReason !== undefined && <ControlHint>{disabledReason}</ControlHint>}
      <ActionButton
        label="Start auction"
        icon={Play}
        isDisabled={disabledReason !== undefined}
        isPending={isStartPending}
        onPress={startAuction}
      />
    </>
  );
}
