import { View } from 'react-native';
import { LoadingSkeleton } from '../../../components/Feedback/LoadingSkeleton';
import { LoadFailure } from '../../../components/Feedback/StateMessage';
import { AppText } from '../../../components/Text/AppText';
import { useRetry } from '../../../hooks/useRetry';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/selectors/connectionSelectors';

const SKELETON_HEIGHTS = [48, 48, 48];

export function EmptyListText({ children }: { children: string }) {
  return (
    <AppText variant="caption" tone="textSubtle" className="px-6 py-7 text-center">
      {children}
    </AppText>
  );
}

interface ListPlaceholderProps {
  isLoaded: boolean;
  hasFailed: boolean;
  emptyText: string;
}

/** What a list without rows shows: that it is empty, loading, or could not be loaded. */
export function ListPlaceholder({ isLoaded, hasFailed, emptyText }: ListPlaceholderProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const retryConnection = useRetry();
  if (isLoaded) return <EmptyListText>{emptyText}</EmptyListText>;
  if (hasFailed || !isOnline) {
    return <LoadFailure subject="this list" isOffline={!isOnline} onRetry={retryConnection} />;
  }
  return (
    <View className="pt-2">
      <LoadingSkeleton blockHeights={SKELETON_HEIGHTS} />
    </View>
  );
}
