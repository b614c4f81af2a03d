import { formatCount } from '../../../domain/wording';
import { enqueueFailureToast } from '../../components/Feedback/requestToasts';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useSignOutMutation } from '../../store/api/sessionApi';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentOps } from '../../store/selectors/opQueueSelectors';

function getConfirmationText(unsentOpCount: number) {
  if (unsentOpCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your auctions stay in your account. Reminders on this device stop until you sign in again.',
      confirmLabel: 'Yes, sign out',
    };
  }
  const changes = formatCount(unsentOpCount, 'change');
  return {
    title: `${changes} not synced`,
    message:
      'What you did as host while offline is saved only on this device, and signing out erases it. Reconnect first and it will sync by itself.',
    confirmLabel: `Sign out and lose ${changes}`,
  };
}

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const [signOut, { isLoading }] = useSignOutMutation();
  const unsentOpCount = useAppSelector(selectUnsentOps).length;

  async function handleConfirm() {
    const { error } = await signOut();
    if (error) enqueueFailureToast(error);
  }

  return (
    <ConfirmSheet
      {...getConfirmationText(unsentOpCount)}
      cancelLabel="Stay signed in"
      isDestructive={unsentOpCount > 0}
      isPending={isLoading}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
