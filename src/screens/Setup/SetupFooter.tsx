import { CommonActions, useNavigation } from '@react-navigation/native';
import { isBeforeStart } from '../../../domain/auctionState';
import type { Auction } from '../../../domain/schemas/auction';
import { ActionButton } from '../../components/Button/ActionButton';
import { ScreenFooter } from '../../components/Layout/Screen';
import { useIsKeyboardShown } from '../../hooks/useIsKeyboardShown';
import { useReadinessIssues } from '../../hooks/useReadinessIssues';
import { ReadinessSummary } from './ReadinessSummary';

export function SetupFooter({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  const isKeyboardShown = useIsKeyboardShown();
  const issues = useReadinessIssues(auction);
  const isStartBlocked = isBeforeStart(auction) && issues.some(issue => issue.isBlocker);

  // `pop` returns to the room if Setup was opened from it.
  const openRoom = () =>
    navigation.dispatch(
      CommonActions.navigate('LiveAuction', { auctionId: auction.id }, { pop: true }),
    );

  // Above the keyboard of a small phone, the footer would leave no height for search results.
  if (isKeyboardShown) return null;
  return (
    <ScreenFooter>
      {isBeforeStart(auction) && <ReadinessSummary auction={auction} issues={issues} />}
      <ActionButton
        label="Open auction room"
        variant={isStartBlocked ? 'secondary' : 'primary'}
        onPress={openRoom}
      />
    </ScreenFooter>
  );
}
