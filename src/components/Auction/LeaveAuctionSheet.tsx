import { StackActions, useNavigation } from '@react-navigation/native';
import { hasEnded } from '../../../domain/auctionState';
import type { Auction } from '../../../domain/schemas/auction';
import type { Team } from '../../../domain/schemas/team';
import { useLeaveAuctionMutation } from '../../store/api/membershipApi';
import { useAuctionSelector } from '../../store/hooks';
import { selectOwnTeam } from '../../store/selectors/auctionSelectors';
import { enqueueFailureToast } from '../Feedback/requestToasts';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';

function describeConsequence(auction: Auction, ownTeam: Team | null): string {
  if (hasEnded(auction)) return 'It has ended, so you cannot join again or see its report.';
  if (!ownTeam) return 'You can join again with the code.';
  return `Someone else can then take ${ownTeam.name}, unless you have already bid for it.`;
}

/** Returns to Home once the user has left. */
export function LeaveAuctionSheet({ auction, onClose }: { auction: Auction; onClose(): void }) {
  const navigation = useNavigation();
  const ownTeam = useAuctionSelector(selectOwnTeam, auction.id);
  const [sendLeave, { isLoading }] = useLeaveAuctionMutation();

  async function leaveAuction() {
    const { error } = await sendLeave({ auctionId: auction.id });
    if (error) return enqueueFailureToast(error);
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
  }

  return (
    <ConfirmSheet
      title="Leave this auction?"
      message={`${auction.name} is removed from My Auctions. ${describeConsequence(auction, ownTeam)}`}
      confirmLabel="Leave auction"
      cancelLabel="Stay"
      isDestructive
      isPending={isLoading}
      onConfirm={leaveAuction}
      onClose={onClose}
    />
  );
}
