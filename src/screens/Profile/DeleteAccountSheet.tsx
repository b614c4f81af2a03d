import CreditCard from 'lucide-react-native/icons/credit-card';
import Gavel from 'lucide-react-native/icons/gavel';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { getRefusalMessage } from '../../../domain/refusals';
import { formatCount } from '../../../domain/wording';
import { ActionButton } from '../../components/Button/ActionButton';
import { enqueueToast } from '../../components/Feedback/toasts';
import { RowGroup } from '../../components/Layout/Card';
import { ListRow } from '../../components/Layout/ListRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import { useDeleteAccountMutation } from '../../store/api/accountApi';
import { getFailureReason } from '../../store/api/requests';
import { useSignOutMutation } from '../../store/api/sessionApi';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';

function selectHostedAuctionCount({ myAuctions }: RootState): number {
  const memberships = myAuctions.memberships ?? [];
  return memberships.filter(({ participant }) => participant.role === 'host').length;
}

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();
  const [signOut] = useSignOutMutation();
  const manageSubscription = useManageSubscription();
  const hostedAuctionCount = useAppSelector(selectHostedAuctionCount);

  async function handleDelete() {
    const { data: outcome, error } = await deleteAccount();
    if (error) {
      enqueueToast('error', "Couldn't finish deleting your account", {
        detail: getRefusalMessage(getFailureReason(error)),
      });
    } else if (outcome === 'deleted') {
      await signOut();
      enqueueToast('success', 'Your account is deleted');
    }
  }

  return (
    <Sheet title="Delete your account?" subtitle="This cannot be undone" onClose={onClose}>
      <RowGroup>
        {hostedAuctionCount > 0 && (
          <ListRow
            icon={Gavel}
            title={`${formatCount(hostedAuctionCount, 'auction')} you host will be deleted`}
            subtitle="For everyone, even if live. Export any report you want to keep first."
          />
        )}
        <ListRow
          icon={UsersRound}
          title="Your profile and name are erased"
          subtitle="In auctions you joined, your team and what it bought stay."
        />
        <ListRow
          icon={CreditCard}
          title="A subscription is not cancelled"
          subtitle="If you have one, cancel it in the store or it keeps renewing."
          onPress={manageSubscription}
        />
      </RowGroup>
      <View className="gap-2.5">
        <ActionButton
          label="Delete my account"
          variant="danger"
          isPending={isLoading}
          onPress={handleDelete}
        />
        {!isLoading && (
          <ActionButton label="Keep my account" variant="secondary" onPress={onClose} />
        )}
      </View>
    </Sheet>
  );
}
