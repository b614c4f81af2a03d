import { useNavigation } from '@react-navigation/native';
import Cast from 'lucide-react-native/icons/cast';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import type { Auction } from '../../../../domain/schemas/auction';
import { RowGroup } from '../../../components/Layout/Card';
import { ListRow } from '../../../components/Layout/ListRow';
import { ScreenBody } from '../../../components/Layout/Screen';
import { SplitView, useIsSplit } from '../SplitView';
import { JoinCodeCard } from './JoinCodeCard';
import { ParticipantsPreview } from './ParticipantsPreview';
import { ReplaceCodeSheet } from './ReplaceCodeSheet';

export function ShareTab({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  const isSplit = useIsSplit();
  const [isReplacingCode, setIsReplacingCode] = useState(false);
  const participants = <ParticipantsPreview auction={auction} />;

  return (
    <SplitView overview={participants} detail={null}>
      <ScreenBody>
        <JoinCodeCard auction={auction} />
        <RowGroup>
          <ListRow
            icon={Cast}
            title="Big screen"
            subtitle="Show it on a TV or projector"
            onPress={() => navigation.navigate('Cast', { auctionId: auction.id })}
          />
          <ListRow
            icon={RefreshCw}
            title="Replace the code"
            subtitle="If it reached the wrong people"
            onPress={() => setIsReplacingCode(true)}
          />
        </RowGroup>
        {!isSplit && participants}
      </ScreenBody>
      {isReplacingCode && (
        <ReplaceCodeSheet auctionId={auction.id} onClose={() => setIsReplacingCode(false)} />
      )}
    </SplitView>
  );
}
