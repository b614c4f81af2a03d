import { StackActions, useNavigation } from '@react-navigation/native';
import { getLotCount } from '../../../domain/auctionState';
import type { Auction } from '../../../domain/schemas/auction';
import { FORMAT_WORDING, formatCount } from '../../../domain/wording';
import { useDeleteAuctionMutation } from '../../store/api/auctionsApi';
import { enqueueFailureToast } from '../Feedback/requestToasts';
import { enqueueToast } from '../Feedback/toasts';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';

/** Returns to Home once the auction is deleted. */
export function DeleteAuctionSheet({ auction, onClose }: { auction: Auction; onClose(): void }) {
  const navigation = useNavigation();
  const [sendDeletion, { isLoading }] = useDeleteAuctionMutation();
  const { teamNoun, lotNoun } = FORMAT_WORDING[auction.format];
  const contents = `${formatCount(auction.teamCount, teamNoun)}, ${formatCount(getLotCount(auction), lotNoun)}`;

  async function deleteAuction() {
    const { error } = await sendDeletion({ auctionId: auction.id });
    if (error) return enqueueFailureToast(error);
    enqueueToast('success', `${auction.name} deleted`);
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
  }

  return (
    <ConfirmSheet
      title="Delete this auction?"
      message={`${auction.name} is deleted for everyone, with its ${contents} and every bid. This cannot be undone.`}
      confirmLabel="Delete auction"
      isDestructive
      isPending={isLoading}
      onConfirm={deleteAuction}
      onClose={onClose}
    />
  );
}
