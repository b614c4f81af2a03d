import { useNavigation } from '@react-navigation/native';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import { hasCastEnded } from '../../../domain/castView';
import type { Auction } from '../../../domain/schemas/auction';
import { AuctionLoader } from '../../components/Auction/AuctionLoader';
import { ActionButton } from '../../components/Button/ActionButton';
import { LoadingSkeleton } from '../../components/Feedback/LoadingSkeleton';
import { LoadFailure, StateMessage } from '../../components/Feedback/StateMessage';
import { Screen, ScreenBody } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { useServerClock } from '../../hooks/useServerClock';
import type { RootScreenProps } from '../../navigation/routes';
import { CastDetails } from './CastDetails';
import { UpgradePrompt } from './UpgradePrompt';
import { useCastUrl } from './useCastUrl';

const TITLE = 'Big screen';
const SKELETON_HEIGHTS = [240, 290, 110];

function CastEnded({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <StateMessage
        icon={MonitorOff}
        title="The big screen has ended"
        message={
          auction.status === 'cancelled'
            ? 'Its link stopped working when the auction was cancelled.'
            : 'Its link works for 24 hours after an auction. The results are still in the report.'
        }
      >
        <ActionButton label="Back to the auction" variant="secondary" onPress={navigation.goBack} />
      </StateMessage>
    </ScreenBody>
  );
}

function CastContent({ auction }: { auction: Auction }) {
  const castUrl = useCastUrl(auction.id);
  if (castUrl.status === 'ready') return <CastDetails auctionId={auction.id} url={castUrl.url} />;
  if (castUrl.status === 'planRequired') return <UpgradePrompt auctionName={auction.name} />;
  return (
    <ScreenBody>
      {castUrl.status === 'failed' ? (
        <LoadFailure
          subject="the link"
          isOffline={castUrl.isOffline}
          onRetry={castUrl.retryRequest}
        />
      ) : (
        <LoadingSkeleton blockHeights={SKELETON_HEIGHTS} />
      )}
    </ScreenBody>
  );
}

export function CastScreen({ route }: RootScreenProps<'Cast'>) {
  const getServerNow = useServerClock();
  return (
    <AuctionLoader
      auctionId={route.params.auctionId}
      title={TITLE}
      skeletonHeights={SKELETON_HEIGHTS}
    >
      {auction => (
        <Screen isFullWidth>
          <ScreenHeader title={TITLE} subtitle={auction.name} />
          {hasCastEnded(auction, getServerNow()) ? (
            <CastEnded auction={auction} />
          ) : (
            <CastContent auction={auction} />
          )}
        </Screen>
      )}
    </AuctionLoader>
  );
}
