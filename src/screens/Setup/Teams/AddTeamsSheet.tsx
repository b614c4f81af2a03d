import { zodResolver } from '@hookform/resolvers/zod';
import { upperFirst } from 'es-toolkit';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getRefusalMessage, isPlanRefusal } from '../../../../domain/refusals';
import type { Auction } from '../../../../domain/schemas/auction';
import { createTeamNamesSchema, parseTeamNames } from '../../../../domain/teamNames';
import { FORMAT_WORDING, formatCount } from '../../../../domain/wording';
import { ActionButton } from '../../../components/Button/ActionButton';
import { TextField } from '../../../components/Input/TextField';
import { Sheet } from '../../../components/Sheet/Sheet';
import { usePaywall } from '../../../hooks/usePaywall';
import { addTeams } from '../../../store/actions/setupActions';
import { useAppDispatch, useAuctionSelector } from '../../../store/hooks';
import { selectTeams } from '../../../store/selectors/auctionSelectors';

/** A longer list scrolls inside the field, which keeps the button above the keyboard. */
const NAMES_FIELD_STYLE = { height: 150 };

export function AddTeamsSheet({ auction, onClose }: { auction: Auction; onClose(): void }) {
  const dispatch = useAppDispatch();
  const openPaywall = usePaywall();
  const usedNames = useAuctionSelector(selectTeams, auction.id).map(team => team.name);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ names: createTeamNamesSchema(usedNames) })),
    defaultValues: { names: '' },
  });
  const nameCount = parseTeamNames(useWatch({ control, name: 'names' })).length;
  const { teamNoun, lotNoun } = FORMAT_WORDING[auction.format];
  const budget = formatAuctionAmount(auction.defaultBudget, auction.unit);

  function saveTeams(names: string[]) {
    const newTeams = names.map(name => ({ name }));
    const result = dispatch(addTeams(auction.id, newTeams));
    if (result.ok) {
      onClose();
    } else if (isPlanRefusal(result.reason)) {
      const teamCount = auction.teamCount + names.length;
      openPaywall({ reason: 'teamLimit', teamCount }, () => saveTeams(names));
    } else {
      setError('names', { message: getRefusalMessage(result.reason, auction.format) });
    }
  }

  return (
    <Sheet
      title={`New ${teamNoun}s`}
      subtitle={`Each gets ${budget} for up to ${formatCount(auction.defaultMaxSquad, lotNoun)}.`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="names"
        label={`${upperFirst(teamNoun)} names`}
        placeholder="One name on each line, typed or pasted"
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        style={NAMES_FIELD_STYLE}
      />
      <ActionButton
        label={nameCount > 0 ? `Add ${formatCount(nameCount, teamNoun)}` : 'Enter a name'}
        isDisabled={nameCount === 0}
        onPress={handleSubmit(({ names }) => saveTeams(names))}
      />
    </Sheet>
  );
}
