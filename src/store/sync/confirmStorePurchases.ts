import type { StorePurchase } from '../../services/billingService';
import { confirmPurchase } from '../api/billingApi';
import { handleRequestError } from '../api/requests';
import { selectIsOnline } from '../selectors/connectionSelectors';
import type { SyncTask } from './syncContext';

/**
 * Delivers purchases that completed outside Paywall: interrupted, approved later or renewed. It
 * asks the store at sign-in, on reconnecting and on returning to the foreground.
 */
export const confirmStorePurchases: SyncTask = async context => {
  const { getState, waitUntil, waitForPromise } = context;
  const { billing } = context.services;
  const confirmedIds = new Set<string>();

  function handleError(error: unknown) {
    handleRequestError(context, error, 'confirmStorePurchases');
  }

  async function confirmNewPurchases(purchases: StorePurchase[]) {
    for (const purchase of purchases.filter(({ id }) => !confirmedIds.has(id))) {
      await confirmPurchase(context, purchase);
      confirmedIds.add(purchase.id);
    }
  }

  const unsubscribe = billing.subscribeToPurchases(purchase => {
    confirmNewPurchases([purchase]).catch(handleError);
  });
  try {
    for (;;) {
      await waitUntil(selectIsOnline);
      const { wakeCount } = getState().connection;
      const [result] = await waitForPromise(
        Promise.allSettled([billing.getActivePurchases().then(confirmNewPurchases)]),
      );
      if (result.status === 'rejected') handleError(result.reason);
      await waitUntil(state => !selectIsOnline(state) || state.connection.wakeCount !== wakeCount);
    }
  } finally {
    unsubscribe();
  }
};
