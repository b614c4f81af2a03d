import { nanoid } from '@reduxjs/toolkit';
import { isDowngrade, TIERS, type Tier } from '../../domain/billing';
import type { Receipt } from '../../domain/callables/billingContracts';
import type { Plan } from '../../domain/schemas/user';
import type {
  BillingService,
  PurchaseResult,
  StorePurchase,
} from '../../src/services/billingService';
import type { TierOffer } from '../../src/services/storeProducts';

const PRICES: Record<Tier, string> = { basic: '$4.99', pro: '$9.99', premium: '$19.99' };

/** A receipt that `fakePurchaseVerifier` accepts. */
export function createFakeReceipt(tier: Tier, subscriptionId = nanoid()): Receipt {
  return { store: 'appStore', token: JSON.stringify({ subscriptionId, tier }) };
}

/** One store account, which has at most one subscription. */
export class FakeBillingService implements BillingService {
  /** What the store account pays for. */
  plan: Plan;
  /** How the store's dialog ends. */
  purchaseStatus: PurchaseResult['status'] = 'purchased';
  readonly requestedTiers: Tier[] = [];
  readonly finishedTiers: Tier[] = [];
  settingsOpenCount = 0;
  private readonly subscriptionId = nanoid();
  private readonly listeners = new Set<(purchase: StorePurchase) => void>();
  private responseDelay = Promise.resolve();

  constructor(plan: Plan = 'none') {
    this.plan = plan;
  }

  /** Makes prices and purchases slow: they wait until the returned function is called. */
  delayResponses(): () => void {
    let resolveDelay: () => void;
    this.responseDelay = new Promise(resolve => (resolveDelay = resolve));
    return () => resolveDelay();
  }

  /** Completes a purchase outside the app, as a parent's approval does. */
  approvePurchase(tier: Tier): void {
    this.plan = tier;
    this.listeners.forEach(listener => listener(this.createPurchase(tier)));
  }

  async getTiers(): Promise<TierOffer[]> {
    await this.responseDelay;
    return TIERS.map(tier => ({ tier, price: PRICES[tier], period: { unit: 'month', count: 1 } }));
  }

  async purchase(tier: Tier): Promise<PurchaseResult> {
    this.requestedTiers.push(tier);
    await this.responseDelay;
    if (this.purchaseStatus !== 'purchased') return { status: this.purchaseStatus };
    // Both stores keep the higher tier until the period ends.
    if (this.plan === 'none' || !isDowngrade(this.plan, tier)) this.plan = tier;
    return { status: 'purchased', purchase: this.createPurchase(this.plan) };
  }

  restore(): Promise<StorePurchase[] | null> {
    return this.getActivePurchases();
  }

  async currentPlan() {
    return this.plan;
  }

  async getActivePurchases() {
    return this.plan === 'none' ? [] : [this.createPurchase(this.plan)];
  }

  subscribeToPurchases(listener: (purchase: StorePurchase) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openSubscriptionSettings() {
    this.settingsOpenCount += 1;
  }

  private createPurchase(tier: Tier): StorePurchase {
    return {
      id: `${this.subscriptionId}-${tier}`,
      receipt: createFakeReceipt(tier, this.subscriptionId),
      finishPurchase: async () => {
        this.finishedTiers.push(tier);
      },
    };
  }
}
