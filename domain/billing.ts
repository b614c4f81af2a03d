import { planSchema, type Plan } from './schemas/user';

/** The bundle id on iOS and the package name on Android. */
export const APPLICATION_ID = 'com.gavelday.app';

export const tierSchema = planSchema.exclude(['none']);
export type Tier = Exclude<Plan, 'none'>;

/** In ascending order of features. */
export const TIERS = tierSchema.options;

/** The same ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<Tier, string> = {
  basic: 'gavelday_basic',
  pro: 'gavelday_pro',
  premium: 'gavelday_premium',
};

export function findTier(productId: string | null | undefined): Tier | undefined {
  return TIERS.find(tier => PRODUCT_IDS[tier] === productId);
}

export function getPlanRank(plan: Plan): number {
  return planSchema.options.indexOf(plan);
}

export function isDowngrade(currentPlan: Plan, nextPlan: Plan): boolean {
  return getPlanRank(nextPlan) < getPlanRank(currentPlan);
}
