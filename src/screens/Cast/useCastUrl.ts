import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import { formatCastUrl } from '../../../domain/callables/castContracts';
import { PLAN_FEATURES } from '../../../domain/plans';
import { useActivePlan } from '../../hooks/useActivePlan';
import { useRetry } from '../../hooks/useRetry';
import { useWatchAccessQuery } from '../../store/api/auctionsApi';
import { useIssueCastUrlQuery } from '../../store/api/castApi';
import { getFailureReason } from '../../store/api/requests';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';

type CastUrlState =
  | { status: 'loading' | 'planRequired' }
  | { status: 'failed'; isOffline: boolean; retryRequest(): void }
  | { status: 'ready'; url: string };

/** Requests the auction's cast URL as soon as the plan allows one, or one is already issued. */
export function useCastUrl(auctionId: string): CastUrlState {
  const plan = useActivePlan();
  const isOnline = useAppSelector(selectIsOnline);
  const retryConnection = useRetry();
  const access = useWatchAccessQuery(auctionId).data;
  const issuedToken = access?.value?.castToken ?? null;
  const isAllowed = PLAN_FEATURES[plan ?? 'none'].canCast || issuedToken !== null;
  const request = useIssueCastUrlQuery(isAllowed ? { auctionId } : skipToken);

  function repeatFailedRequest() {
    if (request.isError) request.refetch();
  }
  function retryRequest() {
    retryConnection();
    repeatFailedRequest();
  }
  const handleConditionChange = useEffectEvent(repeatFailedRequest);
  useEffect(() => {
    if (isOnline) handleConditionChange();
  }, [isOnline, plan]);

  if (request.data) {
    // The listener's token also follows a replacement, from any of the host's devices.
    const token = issuedToken ?? request.data.token;
    return { status: 'ready', url: formatCastUrl({ ...request.data, token }) };
  }
  if (request.isFetching) return { status: 'loading' };
  if (request.isError) {
    const reason = getFailureReason(request.error);
    if (reason === 'cast plan required') return { status: 'planRequired' };
    return { status: 'failed', isOffline: reason === 'offline', retryRequest };
  }
  if (plan === null && !isOnline) return { status: 'failed', isOffline: true, retryRequest };
  const isAccessLoading = isOnline && (access?.status ?? 'loading') === 'loading';
  return { status: plan === null || isAccessLoading ? 'loading' : 'planRequired' };
}
