import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { PLAN_FEATURES } from '../../../domain/plans';
import type { Plan } from '../../../domain/schemas/user';
import { enqueueToast } from '../../components/Feedback/toasts';

/** Goes back once the profile shows a new tier, which lets the previous screen resume its action. */
export function useCloseOnPlanChange(plan: Plan | null): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const previousPlan = useRef(plan);

  useEffect(() => {
    if (!isFocused || plan === null) return;
    const hasChanged = previousPlan.current !== null && previousPlan.current !== plan;
    previousPlan.current = plan;
    if (!hasChanged || plan === 'none') return;
    enqueueToast('success', `You're on ${PLAN_FEATURES[plan].name}`);
    navigation.goBack();
  }, [isFocused, navigation, plan]);
}
