import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { enqueueToast } from '../components/Feedback/toasts';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { bannerShown, topScreenChanged } from '../store/slices/notificationsSlice';
import { getPressRouteName } from './routing';

const auctionParamsSchema = z.object({ auctionId: z.string() });

/** Connects notifications to the screens. Home renders it, and so it lasts as long as the session. */
export function NotificationRouter() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { push, crashReporter } = useServices();
  const banner = useAppSelector(state => state.notifications.banner);
  const memberships = useAppSelector(state => state.myAuctions.memberships);
  const topRoute = useNavigationState(({ routes, index }) => routes[index]);
  const topAuctionId = auctionParamsSchema.safeParse(topRoute?.params).data?.auctionId ?? null;
  const openAuctionId = topRoute?.name === 'LiveAuction' ? topAuctionId : null;
  const isCasting = topRoute?.name === 'CastFullScreen';

  // On a cold start the tap is reported while the navigator mounts, when it would drop an action.
  const [pressedAuctionId, setPressedAuctionId] = useState<string | null>(null);

  const openAuction = useEffectEvent((auctionId: string) => {
    const membership = memberships?.find(({ auction }) => auction.id === auctionId);
    const routeName = getPressRouteName(membership?.auction);
    if (topRoute?.name === routeName && topAuctionId === auctionId) return;
    // Pushing keeps an edited form underneath, and never reuses another auction's screen.
    navigation.dispatch(StackActions.push(routeName, { auctionId }));
  });

  useEffect(() => {
    if (!pressedAuctionId) return;
    openAuction(pressedAuctionId);
    setPressedAuctionId(null);
  }, [pressedAuctionId]);

  useEffect(() => {
    dispatch(topScreenChanged({ openAuctionId, isCasting }));
  }, [dispatch, openAuctionId, isCasting]);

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
