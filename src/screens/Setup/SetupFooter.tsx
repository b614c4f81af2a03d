import { CommonActions, useNavigation } from '@react-navigation/native';
import { isBeforeStart } from '../../../domain/auctionState';
import type { Auction } from '../../../domain/schemas/auction';
import { ActionButton } from '../../components/Button/ActionButton';
import { ScreenFooter } from '../../components/Layout/Screen';
import { useIsKeyboardShown } from '../../hooks/useIsKeyboardShown';
import { ReadinessSummary } from './ReadinessSummary';

export function SetupFooter({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  const isKeyboardShown = useIsKeyboardShown();

  // `pop` returns to the room if Setup was opened from it.
  const openRoom = () =>
    navigation.dispatch(
      CommonActions.navigate('LiveAuction', { auctionId: auction.id }, { pop: true }),
    );

  // Above the keyboard of a small phone, the footer would leave no height for search results.
  if (isKeyboardShown) return null;
  return (
    <ScreenFooter>
      {isBeforeStart(auction) && <ReadinessSummary auction={auction} />}
      <ActionButton label="Open auction room" onPress={openRoom} />
    </ScreenFooter>
  );
}
