import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { auctionSettingsSchema, type Auction } from '../../../domain/schemas/auction';
import { isPlanRefusal } from '../../../domain/refusals';
import { FORMAT_WORDING } from '../../../domain/wording';
import { usePaywall } from '../../hooks/usePaywall';
import { useDuplicateAuctionMutation } from '../../store/api/auctionsApi';
import { getFailureReason } from '../../store/api/requests';
import { useAuctionSelector } from '../../store/hooks';
import { selectTeams } from '../../store/selectors/auctionSelectors';
import { ActionButton } from '../Button/ActionButton';
import { enqueueFailureToast } from '../Feedback/requestToasts';
import { enqueueToast } from '../Feedback/toasts';
import { TextField } from '../Input/TextField';
import { Sheet } from '../Sheet/Sheet';
import { getNextSeasonName } from './nextSeasonName';
import { useAuctionCreation } from './useAuctionCreation';

/** Opens the copy's Setup once it exists. */
export function DuplicateAuctionSheet({ auction, onClose }: { auction: Auction; onClose(): void }) {
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  const creation = useAuctionCreation(openSetup);
  const teams = useAuctionSelector(selectTeams, auction.id);
  const [sendDuplication, { isLoading }] = useDuplicateAuctionMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(auctionSettingsSchema.pick({ name: true })),
    defaultValues: { name: getNextSeasonName(auction.name) },
  });

  function openSetup(auctionId: string, { name }: { name: string }) {
    enqueueToast('success', `${name} created`);
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Setup', params: { auctionId } }],
    });
  }

  async function duplicateAuction({ name }: { name: string }) {
    const { auctionId } = creation;
    const { error } = await sendDuplication({ auctionId, sourceAuctionId: auction.id, name });
    if (!error) return creation.recordSuccess({ name });
    creation.recordFailure();
    if (isPlanRefusal(getFailureReason(error))) {
      const teamCount = teams.filter(team => !team.isPlaceholder).length;
      openPaywall({ reason: 'teamLimit', teamCount }, () => duplicateAuction({ name }));
    } else {
      enqueueFailureToast(error);
    }
  }
  const submitName = handleSubmit(duplicateAuction);

  return (
    <Sheet
      title="Duplicate for next season"
      subtitle={`The copy has the same setup and ${FORMAT_WORDING[auction.format].lotNoun}s, with a new code. Owners and sales are not copied.`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ActionButton
        label="Create the copy"
        isPending={isLoading || creation.isReconciling}
        onPress={submitName}
      />
    </Sheet>
  );
}
