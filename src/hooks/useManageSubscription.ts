import { enqueueFailureToast } from '../components/Feedback/requestToasts';
import { useOpenSubscriptionSettingsMutation } from '../store/api/billingApi';

/** Returns a function that opens the store's own page, where a subscription is cancelled. */
export function useManageSubscription() {
  const [openSettings] = useOpenSubscriptionSettingsMutation();
  return async function manageSubscription() {
    const { error } = await openSettings();
    if (error) enqueueFailureToast(error);
  };
}
