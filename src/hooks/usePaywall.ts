import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { Plan } from '../../domain/schemas/user';
import type { PaywallTrigger } from '../navigation/routes';
import { useActivePlan } from './useActivePlan';

interface InterruptedAction {
  previousPlan: Plan | null;
  onPlanChanged?(): void;
}

/** Returns a function that opens Paywall, and resumes the caller's action after a purchase. */
export function usePaywall() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const plan = useActivePlan();
  const interruptedAction = useRef<InterruptedAction | null>(null);

  useEffect(() => {
    const action = interruptedAction.current;
    if (!isFocused || !action) return;
    interruptedAction.current = null;
    if (plan !== action.previousPlan) action.onPlanChanged?.();
  }, [isFocused, plan]);

  return function openPaywall(trigger: PaywallTrigger, onPlanChanged?: () => void) {
    interruptedAction.current = { previousPlan: plan, onPlanChanged };
    navigation.navigate('Paywall', trigger);
  };
}
