import { useState } from 'react';
import { View } from 'react-native';
import type { AbuseReason } from '../../../domain/callables/searchContracts';
import type { Listing } from '../../../domain/schemas/listing';
import { ActionButton } from '../../components/Button/ActionButton';
import { enqueueFailureToast } from '../../components/Feedback/requestToasts';
import { enqueueToast } from '../../components/Feedback/toasts';
import { OptionRow } from '../../components/Input/OptionRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { useReportListingMutation } from '../../store/api/searchApi';

const REASON_OPTIONS: { reason: AbuseReason; title: string; subtitle: string }[] = [
  { reason: 'offensive', title: 'Offensive', subtitle: 'Hateful, abusive or explicit content' },
  { reason: 'spam', title: 'Spam or a scam', subtitle: 'Advertising, or not a real auction' },
  { reason: 'gambling', title: 'Gambling', subtitle: 'Takes bets or stakes' },
  {
    reason: 'impersonation',
    title: 'Impersonation',
    subtitle: 'Poses as another person or league',
  },
];

export function ReportListingSheet({ listing, onClose }: { listing: Listing; onClose(): void }) {
  const [reportListing, { isLoading }] = useReportListingMutation();
  const [selectedReason, setSelectedReason] = useState<AbuseReason | null>(null);

  async function sendReport(reason: AbuseReason) {
    const { error } = await reportListing({ auctionId: listing.id, reason });
    if (error) return enqueueFailureToast(error);
    enqueueToast('success', 'Report sent', { detail: 'The host is not told who sent it.' });
    onClose();
  }

  return (
    <Sheet title="Report auction" subtitle={listing.name} onClose={onClose}>
      <View role="radiogroup" className="gap-2">
        {REASON_OPTIONS.map(({ reason, ...rowProps }) => (
          <OptionRow
            key={reason}
            {...rowProps}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      <ActionButton
        label={selectedReason ? 'Send report' : 'Choose a reason'}
        isDisabled={!selectedReason}
        isPending={isLoading}
        onPress={() => selectedReason && sendReport(selectedReason)}
      />
    </Sheet>
  );
}
