import { getActivePlan, PLAN_FEATURES } from '../../../domain/plans';
import type { Plan, User } from '../../../domain/schemas/user';
import { formatDay } from '../../components/Text/dateFormat';
import { describeTeamLimit } from '../Paywall/paywallCopy';

export function describePlanFeatures(plan: Plan): string {
  if (plan === 'none') return 'Join, bid and watch without limit';
  const teamLimitText = describeTeamLimit(plan);
  return PLAN_FEATURES[plan].canCast ? `${teamLimitText} · Big-screen view` : teamLimitText;
}

/** The store decides whether a plan renews, so this names only the end of the paid period. */
export function describePlanExpiry(
  user: Pick<User, 'plan' | 'planExpiresAt'>,
  now: number,
): string {
  if (user.plan === 'none') return 'Hosting needs a plan';
  if (user.planExpiresAt === null) return 'No end date';
  const expiryDay = formatDay(user.planExpiresAt, now);
  return getActivePlan(user, now) === 'none'
    ? `${PLAN_FEATURES[user.plan].name} ended on ${expiryDay}`
    : `Paid until ${expiryDay}`;
}
