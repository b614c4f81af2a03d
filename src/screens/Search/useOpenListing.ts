import { useNavigation } from '@react-navigation/native';
import { enqueueFailureToast } from '../../components/Feedback/requestToasts';
import { useSpectateAuctionMutation } from '../../store/api/membershipApi';

/** Opens a listed auction as a spectator. A participant keeps their role. */
export function useOpenListing() {
  const navigation = useNavigation();
  const [spectateAuction, { isLoading, originalArgs }] = useSpectateAuctionMutation();

  async function openListing(auctionId: string) {
    if (isLoading) return;
    const { error } = await spectateAuction({ auctionId });
    if (error) enqueueFailureToast(error);
    else navigation.navigate('LiveAuction', { auctionId });
  }

  return { openListing, openingAuctionId: isLoading ? originalArgs?.auctionId : undefined };
}
