import { getActivePlan } from '../../domain/plans';
import type { Plan } from '../../domain/schemas/user';
import { useAppSelector } from '../store/hooks';
import { selectProfile } from '../store/selectors/sessionSelectors';
import { useServerClock } from './useServerClock';

/** The user's plan, or null until the profile has loaded. */
export function useActivePlan(): Plan | null {
  const profile = useAppSelector(selectProfile);
  const getServerNow = useServerClock();
  return profile && getActivePlan(profile, getServerNow());
}
