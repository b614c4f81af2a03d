import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { enqueueToast } from '../components/Feedback/toasts';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { bannerShown, openAuctionChanged } from '../store/slices/notificationsSlice';
import { getPressRouteName } from './routing';

const liveRouteSchema = z.object({
  name: z.literal('LiveAuction'),
  params: z.object({ auctionId: z.string() }),
});

/** Connects notifications to the screens. Home renders it, and so it lasts as long as the session. */
export function NotificationRouter() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { push, crashReporter } = useServices();
  const banner = useAppSelector(state => state.notifications.banner);
  const memberships = useAppSelector(state => state.myAuctions.memberships);
  const openAuctionId = useNavigationState(
    ({ routes, index }) => liveRouteSchema.safeParse(routes[index]).data?.params.auctionId ?? null,
  );

  // On a cold start the tap is reported while the navigator mounts, when it would drop an action.
  const [pressedAuctionId, setPressedAuctionId] = useState<string | null>(null);

  const openAuction = useEffectEvent((auctionId: string) => {
    if (auctionId === openAuctionId) return;
    const membership = memberships?.find(({ auction }) => auction.id === auctionId);
    // Pushing keeps an edited form underneath, and never reuses another auction's screen.
    navigation.dispatch(StackActions.push(getPressRouteName(membership?.auction), { auctionId }));
  });

  useEffect(() => {
    if (!pressedAuctionId) return;
    openAuction(pressedAuctionId);
    setPressedAuctionId(null);
  }, [pressedAuctionId]);

  useEffect(() => {
    dispatch(openAuctionChanged(openAuctionId));
  }, [dispatch, openAuctionId]);

  useEffect(
    () => push.onPress(setPressedAuctionId, error => crashReporter.recordError(error, 'onPress')),
    [push, crashReporter],
  );

  useEffect(() => {
    if (!banner) return;
    const { title, body, auctionId } = banner;
    enqueueToast('info', title, { detail: body, onPress: () => setPressedAuctionId(auctionId) });
    dispatch(bannerShown());
  }, [banner, dispatch]);

  return null;
}
