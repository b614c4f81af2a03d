import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { enqueueFailureToast } from '../../components/Feedback/requestToasts';
import { enqueueToast } from '../../components/Feedback/toasts';
import { RowGroup } from '../../components/Layout/Card';
import { ListRow } from '../../components/Layout/ListRow';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { usePaywall } from '../../hooks/usePaywall';
import { useReplaceCastUrlMutation } from '../../store/api/castApi';
import { getFailureReason } from '../../store/api/requests';

export function LinkSettings({ auctionId, isOnline }: { auctionId: string; isOnline: boolean }) {
  const [sendReplacement, replacement] = useReplaceCastUrlMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const openPaywall = usePaywall();

  async function replaceUrl() {
    const { error } = await sendReplacement({ auctionId });
    setIsConfirming(false);
    if (!error) {
      enqueueToast('success', 'Link replaced', { detail: 'The old link no longer works.' });
    } else if (getFailureReason(error) === 'cast plan required') {
      openPaywall({ reason: 'cast' }, replaceUrl);
    } else {
      enqueueFailureToast(error);
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Clock}
          title="View only"
          subtitle="Works until 24 hours after the auction ends"
        />
        <ListRow
          icon={RefreshCw}
          title="Replace link"
          subtitle={isOnline ? 'If it reached the wrong people' : 'Reconnect to replace the link'}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Replace the link?"
          message="The current link and its QR code stop working at once, on every screen that shows them. The auction carries on."
          confirmLabel="Get a new link"
          isDestructive
          isPending={replacement.isLoading}
          onConfirm={replaceUrl}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
