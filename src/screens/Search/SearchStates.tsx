import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { UPCOMING_DAY_COUNT } from '../../../domain/search/listings';
import { ActionButton } from '../../components/Button/ActionButton';
import { Banner } from '../../components/Feedback/Banner';
import { LoadingSkeleton } from '../../components/Feedback/LoadingSkeleton';
import { LoadFailure, StateMessage } from '../../components/Feedback/StateMessage';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';
import type { ListingSearch } from './useListingSearch';

const CARD_HEIGHT = 112;

export function ListingSkeleton({ cardCount }: { cardCount: number }) {
  return (
    <View className="px-gutter py-2">
      <LoadingSkeleton blockHeights={Array(cardCount).fill(CARD_HEIGHT)} />
    </View>
  );
}

/** The loading, failed or empty state of a search without results. */
export function EmptyResults({ search }: { search: ListingSearch }) {
  const navigation = useNavigation();
  const { queryText, failureReason, isLoading, refreshListings } = search;
  if (isLoading) return <ListingSkeleton cardCount={3} />;
  if (failureReason) {
    const isOffline = failureReason === 'offline';
    return <LoadFailure subject="auctions" isOffline={isOffline} onRetry={refreshListings} />;
  }

  const content = queryText
    ? {
        icon: SearchX,
        title: `Nothing matches “${queryText}”`,
        message: 'Try part of a name, or a sport. A private auction opens only with its code.',
      }
    : {
        icon: RadioTower,
        title: 'Nothing on right now',
        message: `Listed auctions appear here when they are live or start within ${UPCOMING_DAY_COUNT} days.`,
      };
  return (
    <StateMessage {...content}>
      <ActionButton
        label="Join with code"
        icon={KeyRound}
        variant="secondary"
        onPress={() => navigation.navigate('Join')}
      />
    </StateMessage>
  );
}

/** Says that the results on screen may be out of date or incomplete. */
export function StaleResultsBanner({ search }: { search: ListingSearch }) {
  const isOnline = useAppSelector(selectIsOnline);
  if (search.listings.length === 0 || (isOnline && !search.failureReason)) return null;
  return (
    <Banner
      icon={isOnline ? CloudAlert : WifiOff}
      tone="highlight"
      title={isOnline ? "Couldn't update." : "You're offline."}
      message={isOnline ? 'Tap to retry.' : 'Showing the last results.'}
      onPress={isOnline ? search.refreshListings : undefined}
    />
  );
}
