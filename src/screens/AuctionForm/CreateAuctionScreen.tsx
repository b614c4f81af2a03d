import { upperFirst } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { isPlanRefusal } from '../../../domain/refusals';
import type { AuctionSettings } from '../../../domain/schemas/auction';
import { FORMAT_WORDING } from '../../../domain/wording';
import { enqueueFailureToast } from '../../components/Feedback/requestToasts';
import { useAuctionCreation } from '../../components/HostTools/useAuctionCreation';
import { Screen } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { usePaywall } from '../../hooks/usePaywall';
import type { RootScreenProps } from '../../navigation/routes';
import { useCreateAuctionMutation } from '../../store/api/auctionsApi';
import { getFailureReason } from '../../store/api/requests';
import { AuctionForm } from './AuctionForm';
import { NEW_AUCTION_SETTINGS } from './auctionFormValues';
import { useAuctionForm } from './useAuctionForm';

export function CreateAuctionScreen({ navigation }: RootScreenProps<'CreateAuction'>) {
  const creation = useAuctionCreation(openSetup);
  const openPaywall = usePaywall();
  const [sendCreation, { isLoading }] = useCreateAuctionMutation();
  const { form, discardSheet, disableGuard } = useAuctionForm(NEW_AUCTION_SETTINGS);
  const format = useWatch({ control: form.control, name: 'format' });
  const { teamNoun, lotNoun } = FORMAT_WORDING[format];

  function openSetup(auctionId: string, settings: AuctionSettings) {
    if (!navigation.isFocused()) return;
    disableGuard();
    // The teams of a team auction are its lots.
    navigation.replace('Setup', { auctionId, tab: settings.format === 'team' ? 'lots' : 'teams' });
  }

  async function createAuction(settings: AuctionSettings) {
    const { error } = await sendCreation({ auctionId: creation.auctionId, settings });
    if (!error) return creation.recordSuccess(settings);
    creation.recordFailure();
    if (isPlanRefusal(getFailureReason(error))) {
      openPaywall({ reason: 'createAuction' }, () => createAuction(settings));
    } else {
      enqueueFailureToast(error);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title="New auction"
        subtitle={`${upperFirst(teamNoun)}s and ${lotNoun}s come next`}
      />
      <AuctionForm
        form={form}
        submitLabel="Save and add teams"
        isPending={isLoading || creation.isReconciling}
        onSubmit={createAuction}
      />
      {discardSheet}
    </Screen>
  );
}
