import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { getLotTitle } from '../../../domain/lotText';
import type { Auction } from '../../../domain/schemas/auction';
import type { Lot } from '../../../domain/schemas/lot';
import { FORMAT_WORDING } from '../../../domain/wording';
import { ActionButton } from '../Button/ActionButton';
import { ImageField } from '../Images/ImageField';
import { AmountField } from '../Input/AmountField';
import { getNextKeyProps } from '../Input/returnKey';
import { SuggestionChips } from '../Input/SuggestionChips';
import { TextField } from '../Input/TextField';
import { Sheet } from '../Sheet/Sheet';
import { NumbersFormSheet } from './NumbersFormSheet';
import { useLotForm } from './useLotForm';

interface LotFormSheetProps {
  auction: Auction;
  /** The lot to edit. Without one, the sheet adds lots. */
  lot?: Lot;
  /** Also called once the change is queued. */
  onClose(): void;
}

function SingleLotFormSheet({ auction, lot, onClose }: LotFormSheetProps) {
  const { form, roleSuggestions, submitLot, submitLotAndContinue } = useLotForm(
    auction,
    lot,
    onClose,
  );
  const { control, formState, setFocus, setValue } = form;
  const role = useWatch({ control, name: 'role' });
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const isNumber = auction.format === 'number';

  return (
    <Sheet
      title={lot ? `Edit ${getLotTitle(lot)}` : `New ${lotNoun}`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      {!isNumber && (
        <>
          {lot && <ImageField auctionId={auction.id} target={{ kind: 'lot', id: lot.id }} />}
          <TextField
            control={control}
            name="label"
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={!lot}
            {...getNextKeyProps(setFocus, 'role')}
          />
          <View className="gap-1">
            <TextField
              control={control}
              name="role"
              label={auction.format === 'team' ? 'Group' : 'Role'}
              placeholder="Optional"
              {...getNextKeyProps(setFocus, 'basePrice')}
            />
            <SuggestionChips
              suggestions={roleSuggestions}
              value={role}
              onChange={suggestion => setValue('role', suggestion, { shouldDirty: true })}
            />
          </View>
        </>
      )}
      <AmountField
        control={control}
        name="basePrice"
        label="Base price"
        unit={auction.unit}
        returnKeyType="done"
      />
      <View className="flex-row gap-2.5">
        {!lot && (
          <ActionButton
            label="Save and add another"
            variant="secondary"
            className="flex-1"
            onPress={submitLotAndContinue}
          />
        )}
        <ActionButton
          label="Save"
          className={lot ? 'flex-1' : 'min-w-[88px]'}
          onPress={submitLot}
        />
      </View>
    </Sheet>
  );
}

export function LotFormSheet(props: LotFormSheetProps) {
  const isAddingNumbers = props.auction.format === 'number' && !props.lot;
  return isAddingNumbers ? <NumbersFormSheet {...props} /> : <SingleLotFormSheet {...props} />;
}
