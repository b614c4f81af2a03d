import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import type { Auction } from '../../../domain/schemas/auction';
import { ActionButton } from '../../components/Button/ActionButton';
import { StateMessage } from '../../components/Feedback/StateMessage';
import { DuplicateAuctionSheet } from '../../components/HostTools/DuplicateAuctionSheet';
import { ScreenBody } from '../../components/Layout/Screen';

export function EndedNotice({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  const [isDuplicating, setIsDuplicating] = useState(false);
  const isCancelled = auction.status === 'cancelled';

  return (
    <ScreenBody>
      <StateMessage
        icon={isCancelled ? Ban : Trophy}
        title={isCancelled ? 'This auction was cancelled' : 'This auction has finished'}
        message="Its setup can no longer change. To run it again, make a copy."
      >
        <ActionButton label="Make a copy" onPress={() => setIsDuplicating(true)} />
        {auction.lotCounts.sold > 0 && (
          <ActionButton
            label="View report"
            variant="secondary"
            onPress={() => navigation.navigate('Report', { auctionId: auction.id })}
          />
        )}
      </StateMessage>
      {isDuplicating && (
        <DuplicateAuctionSheet auction={auction} onClose={() => setIsDuplicating(false)} />
      )}
    </ScreenBody>
  );
}
