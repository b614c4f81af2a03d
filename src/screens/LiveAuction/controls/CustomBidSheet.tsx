import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { amountTextSchema } from '../../../../domain/amountParsing';
import { getMaxBid, getMinBid } from '../../../../domain/bidding';
import { getLotTitle } from '../../../../domain/lotText';
import { getRefusalMessage, type RefusalReason } from '../../../../domain/refusals';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import type { Team } from '../../../../domain/schemas/team';
import { ActionButton } from '../../../components/Button/ActionButton';
import { FigureRow } from '../../../components/HostTools/FigureRow';
import { AmountField } from '../../../components/Input/AmountField';
import { Card } from '../../../components/Layout/Card';
import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { Sheet } from '../../../components/Sheet/Sheet';
import { CountdownRing } from '../stage/CountdownRing';
import { getBidRefusal, isFarAboveMinBid } from './teamBidding';

const customBidSchema = z.object({ amount: amountTextSchema });

interface CustomBidSheetProps {
  auction: Auction;
  lot: Lot;
  team: Team;
  /** Returns the reason for a refusal, or null once the bid is placed. */
  onSubmit(amount: number): RefusalReason | null | Promise<RefusalReason | null>;
  onClose(): void;
}

/** Closes without asking, because the countdown is running and only one amount is lost. */
export function CustomBidSheet({ auction, lot, team, onSubmit, onClose }: CustomBidSheetProps) {
  const [amountToConfirm, setAmountToConfirm] = useState<number | null>(null);
  const [isSending, setIsSending] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(customBidSchema),
    defaultValues: { amount: '' },
  });
  const minBidText = formatAuctionAmount(getMinBid(auction), auction.unit);

  function showRefusal(reason: RefusalReason) {
    setAmountToConfirm(null);
    setError('amount', { message: getRefusalMessage(reason, auction.format) });
  }

  async function sendBid(amount: number) {
    if (isSending) return;
    setIsSending(true);
    const refusal = await onSubmit(amount);
    setIsSending(false);
    if (refusal) showRefusal(refusal);
    else onClose();
  }

  const submitAmount = handleSubmit(async ({ amount }) => {
    const refusal = getBidRefusal(auction, team, amount);
    if (refusal === 'outbid')
      setError('amount', { message: `Outbid: the next bid is ${minBidText}` });
    else if (refusal) showRefusal(refusal);
    else if (isFarAboveMinBid(auction, amount)) setAmountToConfirm(amount);
    else await sendBid(amount);
  });

  if (amountToConfirm !== null) {
    const amountText = formatAuctionAmount(amountToConfirm, auction.unit);
    return (
      <ConfirmSheet
        title={`Bid ${amountText}?`}
        message={`That is far above the next bid of ${minBidText}.`}
        confirmLabel={`Yes, bid ${amountText}`}
        cancelLabel="Change amount"
        isPending={isSending}
        onConfirm={() => sendBid(amountToConfirm)}
        onClose={() => setAmountToConfirm(null)}
      />
    );
  }
  return (
    <Sheet title="Custom bid" subtitle={`${team.name} · ${getLotTitle(lot)}`} onClose={onClose}>
      <Card className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1">
          <FigureRow
            figures={[
              { label: 'Next bid', value: minBidText },
              {
                label: 'Max bid',
                value: formatAuctionAmount(getMaxBid(auction, team), auction.unit),
              },
            ]}
          />
        </View>
        <CountdownRing auction={auction} size={52} />
      </Card>
      <AmountField
        control={control}
        name="amount"
        label="Bid amount"
        unit={auction.unit}
        placeholder={`${minBidText} or more`}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitAmount}
      />
      <ActionButton label="Place bid" isPending={isSending} onPress={submitAmount} />
    </Sheet>
  );
}
