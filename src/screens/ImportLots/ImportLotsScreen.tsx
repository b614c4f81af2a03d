import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { Auction } from '../../../domain/schemas/auction';
import type { LotDetails } from '../../../domain/schemas/lot';
import { FORMAT_WORDING, formatCount } from '../../../domain/wording';
import { AuctionLoader } from '../../components/Auction/AuctionLoader';
import { enqueueToast } from '../../components/Feedback/toasts';
import { useHostAction } from '../../hooks/useHostAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RootScreenProps } from '../../navigation/routes';
import { addLots } from '../../store/actions/setupActions';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';
import { useListSource } from './useListSource';

const SKELETON_HEIGHTS = [150, 200];

function ImportFlow({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  const runHostAction = useHostAction(auction.id);
  const source = useListSource();
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(
    source.hasText || source.list !== null,
  );
  // A second tap can land while the screen is closing.
  const isSaved = useRef(false);

  function saveLots(lots: LotDetails[]) {
    if (isSaved.current || !runHostAction(addLots(auction.id, lots))) return;
    isSaved.current = true;
    enqueueToast(
      'success',
      `${formatCount(lots.length, FORMAT_WORDING[auction.format].lotNoun)} added`,
    );
    disableGuard();
    navigation.goBack();
  }

  return (
    <>
      {source.list ? (
        <PreviewStep
          auction={auction}
          list={source.list}
          onChangeList={source.closeList}
          onAdd={saveLots}
        />
      ) : (
        <SourceStep auction={auction} source={source} />
      )}
      {discardSheet}
    </>
  );
}

export function ImportLotsScreen({ route }: RootScreenProps<'ImportLots'>) {
  return (
    <AuctionLoader
      auctionId={route.params.auctionId}
      title="Import"
      skeletonHeights={SKELETON_HEIGHTS}
    >
      {auction => <ImportFlow auction={auction} />}
    </AuctionLoader>
  );
}
