import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { Auction } from '../../../domain/schemas/auction';
import type { Team } from '../../../domain/schemas/team';
import { FORMAT_WORDING } from '../../../domain/wording';
import { useHostAction } from '../../hooks/useHostAction';
import { enqueueOp } from '../../store/actions/enqueueOps';
import { useAuctionSelector } from '../../store/hooks';
import { selectTeams } from '../../store/selectors/auctionSelectors';
import { ActionButton } from '../Button/ActionButton';
import { enqueueToast } from '../Feedback/toasts';
import { ImageField } from '../Images/ImageField';
import { AmountField } from '../Input/AmountField';
import { getNextKeyProps } from '../Input/returnKey';
import { TextField } from '../Input/TextField';
import { Sheet } from '../Sheet/Sheet';
import { formatAmountInput } from '../Input/amountInput';
import { TeamColorPicker } from './TeamColorPicker';
import { createTeamFormSchema, SQUAD_SIZE_LABELS } from './teamForm';

interface TeamFormSheetProps {
  auction: Auction;
  team: Team;
  /** Also called once the change is queued. */
  onClose(): void;
}

export function TeamFormSheet({ auction, team, onClose }: TeamFormSheetProps) {
  const runHostAction = useHostAction(auction.id);
  const teams = useAuctionSelector(selectTeams, auction.id);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createTeamFormSchema(team, teams)),
    defaultValues: {
      name: team.name,
      budget: formatAmountInput(team.budget, auction.unit),
      maxSquad: String(team.maxSquad),
      minSquad: String(team.minSquad ?? ''),
      colorIndex: team.colorIndex,
    },
  });
  const { field: colorField } = useController({ control, name: 'colorIndex' });

  const submitTeam = handleSubmit(changes => {
    const action = enqueueOp(auction.id, { type: 'updateTeam', teamId: team.id, changes });
    if (!runHostAction(action)) return;
    enqueueToast('success', `${changes.name} saved`);
    onClose();
  });

  return (
    <Sheet
      title={`Edit ${FORMAT_WORDING[auction.format].teamNoun}`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <ImageField auctionId={auction.id} target={{ kind: 'team', id: team.id }} />
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextKeyProps(setFocus, 'budget')}
      />
      <AmountField
        control={control}
        name="budget"
        label="Budget"
        unit={auction.unit}
        {...getNextKeyProps(setFocus, 'maxSquad')}
      />
      <View className="flex-row gap-3">
        <TextField
          control={control}
          name="maxSquad"
          label={SQUAD_SIZE_LABELS[auction.format]}
          keyboardType="number-pad"
          className="flex-1"
          {...getNextKeyProps(setFocus, 'minSquad')}
        />
        <TextField
          control={control}
          name="minSquad"
          label="Minimum"
          aria-label="Minimum squad"
          placeholder="Optional"
          keyboardType="number-pad"
          returnKeyType="done"
          className="flex-1"
        />
      </View>
      <TeamColorPicker colorIndex={colorField.value} onChange={colorField.onChange} />
      <ActionButton label="Save" onPress={submitTeam} />
    </Sheet>
  );
}
