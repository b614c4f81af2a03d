import { zodResolver } from '@hookform/resolvers/zod';
import { intersection } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { amountTextSchema } from '../../../domain/amountParsing';
import type { Auction } from '../../../domain/schemas/auction';
import { FORMAT_WORDING, formatCount } from '../../../domain/wording';
import { useHostAction } from '../../hooks/useHostAction';
import { enqueueOp } from '../../store/actions/enqueueOps';
import { useAuctionSelector } from '../../store/hooks';
import { selectLots } from '../../store/selectors/auctionSelectors';
import { ActionButton } from '../Button/ActionButton';
import { enqueueToast } from '../Feedback/toasts';
import { AmountField } from '../Input/AmountField';
import { allowEmptyText } from '../Input/fieldSchemas';
import { OptionRow } from '../Input/OptionRow';
import { Sheet } from '../Sheet/Sheet';
import { LotChecklistSheet } from './LotChecklistSheet';

const reofferFormSchema = z.object({ maxBasePrice: allowEmptyText(amountTextSchema) });

interface ReofferSheetProps {
  auction: Auction;
  /** Also called once the round is queued. */
  onClose(): void;
}

/** Returns all or some of the unsold lots to the pool, optionally at a lower base price. */
export function ReofferSheet({ auction, onClose }: ReofferSheetProps) {
  const runHostAction = useHostAction(auction.id);
  const lots = useAuctionSelector(selectLots, auction.id);
  const [scope, setScope] = useState<'all' | 'checked'>('all');
  const [checkedLotIds, setCheckedLotIds] = useState<string[]>([]);
  const [isChecklistOpen, setIsChecklistOpen] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reofferFormSchema),
    defaultValues: { maxBasePrice: '' },
  });

  const { lotNoun } = FORMAT_WORDING[auction.format];
  const unsoldLots = lots.filter(lot => lot.status === 'unsold');
  const unsoldLotIds = unsoldLots.map(lot => lot.id);
  const lotIds = scope === 'all' ? unsoldLotIds : intersection(unsoldLotIds, checkedLotIds);
  const lotCountText = formatCount(lotIds.length, lotNoun);

  const submitRound = handleSubmit(({ maxBasePrice }) => {
    const action = enqueueOp(auction.id, { type: 'reofferLots', lotIds, maxBasePrice });
    if (!runHostAction(action)) return;
    enqueueToast('success', `${lotCountText} back in the pool`);
    onClose();
  });

  if (isChecklistOpen) {
    return (
      <LotChecklistSheet
        auction={auction}
        lots={unsoldLots}
        checkedLotIds={checkedLotIds}
        onChange={setCheckedLotIds}
        onClose={() => setIsChecklistOpen(false)}
      />
    );
  }
  return (
    <Sheet
      title="Another round"
      subtitle={`Unsold ${lotNoun}s go back to the end of the pool.`}
      hasUnsavedChanges={formState.isDirty || checkedLotIds.length > 0}
      onClose={onClose}
    >
      <View role="radiogroup" className="gap-2">
        <OptionRow
          title="All unsold"
          subtitle={formatCount(unsoldLots.length, lotNoun)}
          isSelected={scope === 'all'}
          onPress={() => setScope('all')}
        />
        <OptionRow
          title="Only some"
          subtitle={
            checkedLotIds.length > 0
              ? `${formatCount(checkedLotIds.length, lotNoun)} chosen`
              : 'Choose from the list'
          }
          isSelected={scope === 'checked'}
          onPress={() => {
            setScope('checked');
            setIsChecklistOpen(true);
          }}
        />
      </View>
      <AmountField
        control={control}
        name="maxBasePrice"
        label="Lower the base price to (optional)"
        placeholder="Keep each base price"
        unit={auction.unit}
        returnKeyType="done"
      />
      <ActionButton
        label={lotIds.length > 0 ? `Offer ${lotCountText} again` : `Choose at least one ${lotNoun}`}
        isDisabled={lotIds.length === 0}
        onPress={submitRound}
      />
    </Sheet>
  );
}
