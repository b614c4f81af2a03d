import type { Tier } from '../../domain/billing';
import { PLAN_FEATURES } from '../../domain/plans';
import { planSchema } from '../../domain/schemas/user';
import { requestChoice } from './DevPrompt';
import { FakeBillingService } from './FakeBillingService';

const APPROVAL_DELAY_MS = 20_000;
const SLOW_RESPONSE_MS = 60_000;

/** Lets the developer choose the store's answer where the store would show its own dialog. */
export class PromptBillingService extends FakeBillingService {
  async purchase(tier: Tier) {
    const choice = await requestChoice(`Test store: buy ${PLAN_FEATURES[tier].name}`, [
      { title: 'Pay', value: 'purchased' },
      { title: 'Decline the payment', value: 'failed' },
      { title: 'Wait for approval', subtitle: 'Approved after 20 seconds', value: 'pending' },
      { title: 'Answer slowly', subtitle: 'No purchase or prices for a minute', value: 'slow' },
    ] as const);
    if (choice === 'pending') setTimeout(() => this.approvePurchase(tier), APPROVAL_DELAY_MS);
    if (choice === 'slow') setTimeout(this.delayResponses(), SLOW_RESPONSE_MS);
    this.purchaseStatus = choice === 'slow' ? 'purchased' : (choice ?? 'cancelled');
    return super.purchase(tier);
  }

  async restore() {
    const plan = await requestChoice(
      'Test store: this store account has',
      planSchema.options.map(value => ({ title: PLAN_FEATURES[value].name, value })),
    );
    if (!plan) return null;
    this.plan = plan;
    return super.restore();
  }

  async openSubscriptionSettings() {
    await requestChoice('Test store: subscriptions', [
      { title: 'Done', subtitle: "A release build opens the store's own page", value: 'done' },
    ]);
  }
}
