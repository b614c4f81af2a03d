import { getPlanRank, isDowngrade, TIERS, type Tier } from '../../../domain/billing';
import { PLAN_FEATURES } from '../../../domain/plans';
import type { Plan } from '../../../domain/schemas/user';
import type { PaywallTrigger } from '../../navigation/routes';
import type { BillingPeriod, TierOffer } from '../../services/storeProducts';

const TITLES = {
  createAuction: 'Host your auction',
  cast: 'On the big screen',
  browse: 'Choose your plan',
};

const FIT_LABELS = {
  createAuction: 'Start here',
  teamLimit: 'Best fit',
  cast: 'Best fit',
  browse: null,
};

export function getPaywallTitle(trigger: PaywallTrigger): string {
  if (trigger.reason !== 'teamLimit') return TITLES[trigger.reason];
  // Every tier covers this many teams, so the host's plan has expired.
  if (trigger.teamCount <= PLAN_FEATURES.basic.teamLimit) return 'Keep on hosting';
  return `Room for ${trigger.teamCount} teams`;
}

/** Why `tier` does not allow what the host was doing, or null if it does. */
export function describeShortfall(tier: Tier, trigger: PaywallTrigger): string | null {
  const { name, teamLimit, canCast } = PLAN_FEATURES[tier];
  if (trigger.reason === 'cast' && !canCast) return `${name} has no big-screen view.`;
  if (trigger.reason === 'teamLimit' && trigger.teamCount > teamLimit) {
    return `${name} covers ${teamLimit} teams, and this auction needs ${trigger.teamCount}.`;
  }
  return null;
}

/** The badge of the lowest tier that allows what the host was doing; null for the other tiers. */
export function getFitLabel(tier: Tier, trigger: PaywallTrigger): string | null {
  const fittingTier = TIERS.find(candidate => !describeShortfall(candidate, trigger));
  return tier === fittingTier ? FIT_LABELS[trigger.reason] : null;
}

/** The lowest upgrade that allows what the host was doing. */
export function getSuggestedTier(plan: Plan, trigger: PaywallTrigger): Tier {
  const upgrades = TIERS.filter(tier => getPlanRank(tier) > getPlanRank(plan));
  return upgrades.find(tier => !describeShortfall(tier, trigger)) ?? 'premium';
}

export function describeTeamLimit(tier: Tier): string {
  const { teamLimit } = PLAN_FEATURES[tier];
  return Number.isFinite(teamLimit) ? `Up to ${teamLimit} teams` : 'Unlimited teams';
}

export function listTierFeatures(tier: Tier): { label: string; isIncluded: boolean }[] {
  const { canCast } = PLAN_FEATURES[tier];
  return [
    { label: describeTeamLimit(tier), isIncluded: true },
    { label: canCast ? 'Live view on a big screen' : 'No big-screen view', isIncluded: canCast },
  ];
}

/** "month" or "3 months". */
export function formatPeriod({ unit, count }: BillingPeriod): string {
  return count === 1 ? unit : `${count} ${unit}s`;
}

/** "$9.99 a month" or "$24.99 every 3 months". */
export function formatRecurringPrice({ price, period }: TierOffer): string {
  return `${price} ${period.count === 1 ? 'a' : 'every'} ${formatPeriod(period)}`;
}

export function getPurchaseLabel(offer: TierOffer, plan: Plan): string {
  const verb = isDowngrade(plan, offer.tier) ? 'Switch to' : 'Get';
  return `${verb} ${PLAN_FEATURES[offer.tier].name} · ${formatRecurringPrice(offer)}`;
}

export function getRenewalTerms({ tier, period }: TierOffer, plan: Plan): string {
  const renewal = `Renews every ${formatPeriod(period)} until cancelled.`;
  if (plan === 'none' || plan === tier) return renewal;
  return isDowngrade(plan, tier)
    ? `Starts at renewal. ${renewal}`
    : `Replaces ${PLAN_FEATURES[plan].name}. ${renewal}`;
}
