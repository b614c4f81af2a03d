import { MAX_TEAM_COUNT } from './limits';
import { createRefusal, SUCCESS, type Result } from './result';
import type { Plan, User } from './schemas/user';

interface PlanFeatures {
  name: string;
  teamLimit: number;
  canCast: boolean;
}

export const PLAN_FEATURES: Record<Plan, PlanFeatures> = {
  none: { name: 'Free', teamLimit: 0, canCast: false },
  basic: { name: 'Basic', teamLimit: 5, canCast: false },
  pro: { name: 'Pro', teamLimit: 8, canCast: true },
  premium: { name: 'Premium', teamLimit: Infinity, canCast: true },
};

export function getActivePlan(user: Pick<User, 'plan' | 'planExpiresAt'>, now: number): Plan {
  return user.planExpiresAt !== null && user.planExpiresAt <= now ? 'none' : user.plan;
}

export function validateTeamCount(
  plan: Plan,
  teamCount: number,
): Result<'team count limit' | 'plan required' | 'plan team limit'> {
  if (teamCount > MAX_TEAM_COUNT) return createRefusal('team count limit');
  if (plan === 'none') return createRefusal('plan required');
  if (teamCount > PLAN_FEATURES[plan].teamLimit) return createRefusal('plan team limit');
  return SUCCESS;
}
