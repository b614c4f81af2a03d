import { useState } from 'react';
import type { Auction } from '../../../domain/schemas/auction';
import type { Lot } from '../../../domain/schemas/lot';
import { LotPickerSheet } from '../../components/HostTools/LotPickerSheet';
import { SaleSheet } from '../../components/HostTools/SaleSheet';

/** Finds a sale by searching, and then corrects it. */
export function SaleCorrectionSheets(props: { auction: Auction; onClose(): void }) {
  const [lot, setLot] = useState<Lot | null>(null);
  if (lot) return <SaleSheet {...props} lot={lot} />;
  return <LotPickerSheet {...props} title="Correct a sale" statuses={['sold']} onPick={setLot} />;
}
