import { useNavigation } from '@react-navigation/native';
import Cast from 'lucide-react-native/icons/cast';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { isRunning } from '../../../domain/auctionState';
import type { Auction } from '../../../domain/schemas/auction';
import { formatLotProgress } from '../../../domain/wording';
import { STATUS_BADGES } from '../../components/Auction/StatusBadge';
import { IconButton } from '../../components/Button/IconButton';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { AppText } from '../../components/Text/AppText';
import { useAuctionSelector } from '../../store/hooks';
import { selectIsHost } from '../../store/selectors/auctionSelectors';

export function LiveHeader({ auction, onOpenMenu }: { auction: Auction; onOpenMenu(): void }) {
  const navigation = useNavigation();
  const isHost = useAuctionSelector(selectIsHost, auction.id);
  const { label, tone } = STATUS_BADGES[auction.status];
  return (
    <ScreenHeader
      title={auction.name}
      subtitle={
        <>
          <AppText variant="captionStrong" tone={tone}>
            {auction.status === 'live' && '● '}
            {label.toUpperCase()}
          </AppText>
          {` · ${isRunning(auction) ? formatLotProgress(auction) : auction.sport}`}
        </>
      }
      actions={
        <>
          {isHost && auction.status !== 'cancelled' && (
            <IconButton
              icon={Cast}
              label="Big screen"
              onPress={() => navigation.navigate('Cast', { auctionId: auction.id })}
            />
          )}
          <IconButton icon={Ellipsis} label="Auction menu" onPress={onOpenMenu} />
        </>
      }
    />
  );
}
