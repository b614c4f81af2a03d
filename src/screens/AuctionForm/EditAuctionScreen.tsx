import { useState } from 'react';
import {
  auctionSettingsSchema,
  type Auction,
  type AuctionSettings,
} from '../../../domain/schemas/auction';
import { getChangedFields, getSettingsOps } from '../../../domain/settingsOps';
import { AuctionLoader } from '../../components/Auction/AuctionLoader';
import { enqueueToast } from '../../components/Feedback/toasts';
import { Screen } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { useHostAction } from '../../hooks/useHostAction';
import type { RootScreenProps } from '../../navigation/routes';
import { enqueueOps } from '../../store/actions/enqueueOps';
import { useAuctionSelector } from '../../store/hooks';
import { selectTeams } from '../../store/selectors/auctionSelectors';
import { AuctionForm } from './AuctionForm';
import { useAuctionForm } from './useAuctionForm';

function EditAuctionContent({ auction, onSaved }: { auction: Auction; onSaved(): void }) {
  const runHostAction = useHostAction(auction.id);
  const teams = useAuctionSelector(selectTeams, auction.id);
  // Compared with the opening values, so that a field edited on another device is not reverted.
  const [initialSettings] = useState(() => auctionSettingsSchema.parse(auction));
  const { form, discardSheet, disableGuard } = useAuctionForm(initialSettings);

  function saveSettings(settings: AuctionSettings) {
    const changes = getChangedFields(initialSettings, settings);
    const ops = getSettingsOps(auction, teams, changes);
    if (ops.length > 0 && !runHostAction(enqueueOps(auction.id, ops))) return;
    enqueueToast('success', 'Changes saved');
    disableGuard();
    onSaved();
  }

  return (
    <Screen>
      <ScreenHeader title="Edit auction" subtitle={initialSettings.name} />
      <AuctionForm
        form={form}
        savedAuction={auction}
        submitLabel="Save changes"
        onSubmit={saveSettings}
      />
      {discardSheet}
    </Screen>
  );
}

export function EditAuctionScreen({ navigation, route }: RootScreenProps<'EditAuction'>) {
  return (
    <AuctionLoader
      auctionId={route.params.auctionId}
      title="Edit auction"
      skeletonHeights={[76, 76, 100, 260]}
    >
      {auction => <EditAuctionContent auction={auction} onSaved={navigation.goBack} />}
    </AuctionLoader>
  );
}
