import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getCountdownPhase } from '../../../../domain/countdownPhase';
import type { Auction } from '../../../../domain/schemas/auction';
import { useServices } from '../../../services/ServicesContext';
import { useReadSoundSettingQuery } from '../../../store/api/soundSettingApi';
import { useAuctionSelector } from '../../../store/hooks';
import { selectOwnTeam, selectTeamsById } from '../../../store/selectors/auctionSelectors';
import { selectConfirmedTopBid, selectKnownDeadline } from '../liveSelectors';
import { useClockValue } from '../timing/useClockValue';
import { getFeedback, type FeedbackState } from './feedbackEvents';

/**
 * Plays the sound, haptic and screen reader announcement of each change. It is a component and not
 * a hook, so that a change of countdown phase does not re-render the screen.
 */
export function LiveFeedback({ auction }: { auction: Auction }) {
  const { appLifecycle, crashReporter, haptics, soundPlayer } = useServices();
  const { data: isSoundEnabled } = useReadSoundSettingQuery();
  const isFocused = useIsFocused();
  const state: FeedbackState = {
    auction,
    teams: useAuctionSelector(selectTeamsById, auction.id),
    confirmedTopBid: useAuctionSelector(selectConfirmedTopBid, auction.id),
    ownTeamId: useAuctionSelector(selectOwnTeam, auction.id)?.id,
    phase: useClockValue(useAuctionSelector(selectKnownDeadline, auction.id), getCountdownPhase),
  };
  const previousState = useRef(state);

  useEffect(() => {
    const feedback = getFeedback(previousState.current, state);
    previousState.current = state;
    if (!feedback || !isFocused || !appLifecycle.isInForeground()) return;

    AccessibilityInfo.announceForAccessibility(feedback.announcement);
    if (feedback.haptic) haptics.triggerFeedback(feedback.haptic);
    if (feedback.sound && isSoundEnabled) {
      soundPlayer
        .playEffect(feedback.sound)
        .catch(error => crashReporter.recordError(error, 'playEffect'));
    }
  });

  return null;
}
