import { useRetry } from '../../hooks/useRetry';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';
import { LoadingSkeleton } from './LoadingSkeleton';
import { LoadFailure } from './StateMessage';

interface LoadingStateProps {
  /** What is loading, as in "Couldn't load your auctions". */
  subject: string;
  hasFailed: boolean;
  skeletonHeights: readonly number[];
}

/** Stands in for data that a listener has not delivered: a skeleton, or the cause with Retry. */
export function LoadingState({ subject, hasFailed, skeletonHeights }: LoadingStateProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const retryConnection = useRetry();
  if (isOnline && !hasFailed) return <LoadingSkeleton blockHeights={skeletonHeights} />;
  return <LoadFailure subject={subject} isOffline={!isOnline} onRetry={retryConnection} />;
}
