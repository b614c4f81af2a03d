import * as iap from 'react-native-iap';
import { createBillingService } from '../../src/services/billingService';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');

const APP_STORE_PRODUCT = {
  id: 'gavelday_pro',
  type: 'subs',
  platform: 'ios',
  displayPrice: '9,99 €',
  subscriptionPeriodUnitIOS: 'month',
  subscriptionPeriodNumberIOS: '1',
};

const BASE_PHASE = { formattedPrice: '₹799.00', billingPeriod: 'P3M' };
const TRIAL_PHASE = { formattedPrice: 'Free', billingPeriod: 'P1W' };
const PLAY_PRODUCT = {
  id: 'gavelday_pro',
  type: 'subs',
  platform: 'android',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, BASE_PHASE] },
    },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [BASE_PHASE] } },
  ],
};

const PURCHASE = {
  id: 'order',
  store: 'google',
  productId: 'gavelday_pro',
  purchaseState: 'purchased',
  purchaseToken: 'play-token',
};

let billing;

function emitPurchase(fields = {}) {
  const [listener] = iap.purchaseUpdatedListener.mock.lastCall;
  listener({ ...PURCHASE, ...fields });
}

function emitError(code) {
  const [listener] = iap.purchaseErrorListener.mock.lastCall;
  listener({ code, message: 'store message' });
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([PLAY_PRODUCT]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockImplementation(async () => emitPurchase());
  billing = createBillingService();
});

describe('getTiers', () => {
  test.each([
    ['an App Store product', APP_STORE_PRODUCT, '9,99 €', 1],
    ['the base plan of a Play product', PLAY_PRODUCT, '₹799.00', 3],
  ])('reads the price and period of %s', async (_description, product, price, count) => {
    iap.fetchProducts.mockResolvedValue([product]);

    expect(await billing.getTiers()).toEqual([
      { tier: 'pro', price, period: { unit: 'month', count } },
    ]);
  });

  test('orders the tiers from the lowest', async () => {
    iap.fetchProducts.mockResolvedValue([PLAY_PRODUCT, { ...PLAY_PRODUCT, id: 'gavelday_basic' }]);

    expect(await billing.getTiers()).toMatchObject([{ tier: 'basic' }, { tier: 'pro' }]);
  });

  test('rejects when the store offers nothing', async () => {
    iap.fetchProducts.mockResolvedValue([]);

    await expect(billing.getTiers()).rejects.toThrow('no offer');
  });
});

describe('purchase', () => {
  test('resolves to the receipt without finishing the transaction', async () => {
    const { purchase } = await billing.purchase('pro');

    expect(purchase.receipt).toEqual({ store: 'googlePlay', token: 'play-token' });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('is finished without being consumed', async () => {
    const { purchase } = await billing.purchase('pro');

    await purchase.finishPurchase();

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test.each([
    ['the App Store', APP_STORE_PRODUCT, { apple: { sku: 'gavelday_pro' } }],
    ['Google Play', PLAY_PRODUCT, { google: { subscriptionOffers: [{ offerToken: 'base' }] } }],
  ])('requests the shown offer from %s', async (_description, product, request) => {
    iap.fetchProducts.mockResolvedValue([product]);

    await billing.purchase('pro');

    expect(iap.requestPurchase.mock.lastCall).toMatchObject([{ type: 'subs', request }]);
  });

  test.each([
    ['gavelday_basic', 'charge-prorated-price'],
    ['gavelday_premium', 'deferred'],
  ])('replaces %s on Google Play with replacementMode=%s', async (productId, replacementMode) => {
    iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId }]);

    await billing.purchase('pro');

    const [{ request }] = iap.requestPurchase.mock.lastCall;
    expect(request.google).toMatchObject({
      purchaseToken: 'play-token',
      subscriptionProductReplacementParams: { oldProductId: productId, replacementMode },
    });
  });

  test.each([
    ['cancelled', 'user-cancelled'],
    ['pending', 'deferred-payment'],
    ['failed', 'billing-unavailable'],
  ])('is %s for code=%s', async (status, code) => {
    iap.requestPurchase.mockImplementation(async () => emitError(code));

    expect(await billing.purchase('pro')).toEqual({ status });
  });

  test('is pending while Google Play waits for the payment', async () => {
    iap.requestPurchase.mockImplementation(async () => emitPurchase({ purchaseState: 'pending' }));

    expect(await billing.purchase('pro')).toEqual({ status: 'pending' });
  });

  test('rejects for a fault of the store listing', async () => {
    iap.requestPurchase.mockImplementation(async () => emitError('sku-not-found'));

    await expect(billing.purchase('pro')).rejects.toThrow('code=sku-not-found');
  });
});

test('subscribers receive only a paid purchase that no request waits for', async () => {
  const listener = jest.fn();
  billing.subscribeToPurchases(listener);

  await billing.purchase('pro');
  emitPurchase({ id: 'unpaid', purchaseState: 'pending' });
  emitPurchase({ id: 'approved' });

  expect(listener.mock.calls).toMatchObject([[{ id: 'approved' }]]);
});

test('currentPlan ignores a purchase that is not paid for', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    { ...PURCHASE, productId: 'gavelday_premium', purchaseState: 'pending' },
    PURCHASE,
  ]);

  expect(await billing.currentPlan()).toBe('pro');
});

test("restore resolves to null when the user cancels the store's sign-in", async () => {
  iap.isUserCancelledError.mockImplementation(
    jest.requireActual('react-native-iap').isUserCancelledError,
  );
  iap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

  expect(await billing.restore()).toBeNull();
});
