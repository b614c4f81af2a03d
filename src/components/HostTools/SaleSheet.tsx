import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { View } from 'react-native';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import { getRemainingBudget } from '../../../domain/bidding';
import { getLotTitle } from '../../../domain/lotText';
import type { Auction } from '../../../domain/schemas/auction';
import type { Lot } from '../../../domain/schemas/lot';
import { FORMAT_WORDING } from '../../../domain/wording';
import { TeamShield } from '../Artwork/TeamShield';
import { ActionButton } from '../Button/ActionButton';
import { AmountField } from '../Input/AmountField';
import { RowGroup } from '../Layout/Card';
import { ListRow } from '../Layout/ListRow';
import { Sheet } from '../Sheet/Sheet';
import { AppText } from '../Text/AppText';
import { BuyerPickerSheet } from './BuyerPickerSheet';
import { getReturnWording, ReturnLotSheet } from './ReturnLotSheet';
import { useSaleForm } from './useSaleForm';

interface SaleSheetProps {
  auction: Auction;
  lot: Lot;
  /** Also called once the change is queued. */
  onClose(): void;
}

function describePriceAndRole({ unit }: Auction, lot: Lot): string {
  const price =
    lot.soldPrice === null
      ? `Base ${formatAuctionAmount(lot.basePrice, unit)}`
      : `Sold for ${formatAuctionAmount(lot.soldPrice, unit)}`;
  return lot.role ? `${price} · ${lot.role}` : price;
}

/** Assigns a lot that is not sold to a team, or corrects or reverses the sale of one that is. */
export function SaleSheet({ auction, lot, onClose }: SaleSheetProps) {
  const form = useSaleForm(auction, lot, onClose);
  const [step, setStep] = useState<'price' | 'buyer' | 'return'>('price');
  const showPriceStep = () => setStep('price');
  const { buyer } = form;
  const isSold = lot.status === 'sold';

  if (step === 'return') {
    return (
      <ReturnLotSheet auction={auction} lot={lot} onReturned={onClose} onClose={showPriceStep} />
    );
  }
  if (step === 'buyer' || !buyer) {
    return (
      <BuyerPickerSheet
        auction={auction}
        lot={lot}
        teams={form.teams}
        selectedTeamId={buyer?.id}
        onPick={teamId => {
          form.selectBuyer(teamId);
          showPriceStep();
        }}
        onClose={buyer ? showPriceStep : onClose}
      />
    );
  }
  return (
    <Sheet
      title={getLotTitle(lot)}
      subtitle={describePriceAndRole(auction, lot)}
      hasUnsavedChanges={form.isPriceEdited}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          title={buyer.name}
          subtitle={`Can pay up to ${formatAuctionAmount(getRemainingBudget(buyer), auction.unit)}`}
          leading={<TeamShield team={buyer} />}
          trailing={
            <AppText variant="captionStrong" tone="actionText">
              Change
            </AppText>
          }
          onPress={() => setStep('buyer')}
        />
      </RowGroup>
      <AmountField
        control={form.control}
        name="price"
        label="Price"
        unit={auction.unit}
        returnKeyType="done"
      />
      <View className="gap-2.5">
        <ActionButton
          label={isSold ? 'Save correction' : `Assign ${FORMAT_WORDING[auction.format].lotNoun}`}
          onPress={form.submitSale}
        />
        {isSold && (
          <ActionButton
            label={getReturnWording(auction).action}
            icon={Undo2}
            variant="secondary"
            onPress={() => setStep('return')}
          />
        )}
      </View>
    </Sheet>
  );
}
