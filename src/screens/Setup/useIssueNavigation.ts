import { useNavigation } from '@react-navigation/native';
import type { ReadinessIssue } from '../../../domain/readiness';
import type { Auction } from '../../../domain/schemas/auction';
import { usePaywall } from '../../hooks/usePaywall';
import type { RootScreenProps } from '../../navigation/routes';

/** Returns a function that opens the tab of Setup, or Paywall, where an issue is resolved. */
export function useIssueNavigation({ teamCount }: Auction) {
  const navigation = useNavigation<RootScreenProps<'Setup'>['navigation']>();
  const openPaywall = usePaywall();
  return function openIssueSubject({ subject }: ReadinessIssue) {
    if (subject === 'plan') openPaywall({ reason: 'teamLimit', teamCount });
    else navigation.setParams({ tab: subject });
  };
}
