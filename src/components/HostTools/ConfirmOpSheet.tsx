import type { OpRequest } from '../../../domain/schemas/op';
import { useHostAction } from '../../hooks/useHostAction';
import { enqueueOp } from '../../store/actions/enqueueOps';
import { enqueueToast } from '../Feedback/toasts';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';

interface ConfirmOpSheetProps {
  auctionId: string;
  op: OpRequest;
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  successMessage: string;
  /** Also called once `op` is queued. */
  onClose(): void;
}

/** Asks before it queues a destructive op. */
export function ConfirmOpSheet({
  auctionId,
  op,
  successMessage,
  ...sheetProps
}: ConfirmOpSheetProps) {
  const runHostAction = useHostAction(auctionId);

  function submitOp() {
    if (!runHostAction(enqueueOp(auctionId, op))) return;
    enqueueToast('success', successMessage);
    sheetProps.onClose();
  }

  return <ConfirmSheet {...sheetProps} isDestructive onConfirm={submitOp} />;
}
