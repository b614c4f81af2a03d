import { enqueueFailureToast } from '../../../components/Feedback/requestToasts';
import { enqueueToast } from '../../../components/Feedback/toasts';
import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { useReplaceJoinCodeMutation } from '../../../store/api/auctionsApi';

export function ReplaceCodeSheet({ auctionId, onClose }: { auctionId: string; onClose(): void }) {
  const [sendReplacement, { isLoading }] = useReplaceJoinCodeMutation();

  async function replaceCode() {
    const { error } = await sendReplacement({ auctionId });
    if (error) return enqueueFailureToast(error);
    enqueueToast('success', 'Code replaced');
    onClose();
  }

  return (
    <ConfirmSheet
      title="Replace the code?"
      message="The current code and every invite you have sent stop working. People who have joined stay."
      confirmLabel="Replace"
      isDestructive
      isPending={isLoading}
      onConfirm={replaceCode}
      onClose={onClose}
    />
  );
}
