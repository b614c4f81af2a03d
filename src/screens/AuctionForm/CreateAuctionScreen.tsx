import { upperFirst } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { isPlanRefusal } from '../../../domain/refusals';
import type { AuctionSettings } from '../../../domain/schemas/auction';
import { FORMAT_WORDING } from '../../../domain/wording';
import { enqueueFailureToast } from '../../components/Feedback/requestToasts';
import { Screen } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { useNewAuctionId } from '../../hooks/useNewAuctionId';
import { usePaywall } from '../../hooks/usePaywall';
import type { RootScreenProps } from '../../navigation/routes';
import { useCreateAuctionMutation } from '../../store/api/auctionsApi';
import { getFailureReason } from '../../store/api/requests';
import { AuctionForm } from './AuctionForm';
import { NEW_AUCTION_SETTINGS } from './auctionFormValues';
import { useAuctionForm } from './useAuctionForm';

export function CreateAuctionScreen({ navigation }: RootScreenProps<'CreateAuction'>) {
  const auctionId = useNewAuctionId();
  const openPaywall = usePaywall();
  const [sendCreation, { isLoading }] = useCreateAuctionMutation();
  const { form, discardSheet, disableGuard } = useAuctionForm(NEW_AUCTION_SETTINGS);
  const format = useWatch({ control: form.control, name: 'format' });
  const { teamNoun, lotNoun } = FORMAT_WORDING[format];

  async function createAuction(settings: AuctionSettings) {
    const { error } = await sendCreation({ auctionId, settings });
    if (error) {
      if (isPlanRefusal(getFailureReason(error))) {
        openPaywall({ reason: 'createAuction' }, () => createAuction(settings));
      } else {
        enqueueFailureToast(error);
      }
    } else if (navigation.isFocused()) {
      disableGuard();
      // The teams of a team auction are its lots.
      navigation.replace('Setup', {
        auctionId,
        tab: settings.format === 'team' ? 'lots' : 'teams',
      });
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
        isPending={isLoading}
        onSubmit={createAuction}
      />
      {discardSheet}
    </Screen>
  );
}
