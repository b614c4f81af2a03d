import { shuffle } from 'es-toolkit';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { sortLotsByPrice, sortLotsByRole } from '../../../../domain/lotSorting';
import type { Auction } from '../../../../domain/schemas/auction';
import { FORMAT_WORDING, formatCount } from '../../../../domain/wording';
import { IconButton } from '../../../components/Button/IconButton';
import { ConfirmOpSheet } from '../../../components/HostTools/ConfirmOpSheet';
import { MenuSheet, type MenuItem } from '../../../components/Sheet/MenuSheet';
import { BasePriceSheet } from './BasePriceSheet';
import { useLotOrder } from './useLotOrder';

/** The actions on the whole list. A number draft is drawn at random, so it has no order to change. */
export function LotListMenu({ auction }: { auction: Auction }) {
  const { lots, rearrangeLots } = useLotOrder(auction.id);
  const [sheet, setSheet] = useState<'menu' | 'basePrice' | 'deleteAll' | null>(null);
  const closeSheet = () => setSheet(null);
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const hasOrder = auction.format !== 'number';
  const isPoolEmpty = auction.lotCounts.pending === 0;
  const deletableLots = lots.filter(lot => lot.status === 'pending' || lot.status === 'unsold');
  const deletableCountText = formatCount(deletableLots.length, lotNoun);
  const retentionNote =
    deletableLots.length < lots.length ? `Assigned, sold and open ${lotNoun}s stay.` : undefined;

  const orderItems: MenuItem[] = [
    { icon: Shuffle, title: 'Shuffle', onPress: () => rearrangeLots(shuffle, 'Shuffled') },
    {
      icon: ArrowDownAZ,
      title: auction.format === 'team' ? 'Sort by group' : 'Sort by role',
      onPress: () => rearrangeLots(sortLotsByRole, 'Sorted'),
    },
    {
      icon: ArrowDownWideNarrow,
      title: 'Sort by price, highest first',
      onPress: () => rearrangeLots(sortLotsByPrice, 'Sorted'),
    },
  ];
  const basePriceItem: MenuItem = {
    icon: Tag,
    title: 'Set one base price',
    subtitle: isPoolEmpty ? 'The pool is empty' : undefined,
    isDisabled: isPoolEmpty,
    onPress: () => setSheet('basePrice'),
  };
  const deleteItem: MenuItem = {
    icon: Trash2,
    title: `Delete all ${lotNoun}s`,
    subtitle: retentionNote,
    isDestructive: true,
    isDisabled: deletableLots.length === 0,
    onPress: () => setSheet('deleteAll'),
  };

  return (
    <>
      <IconButton icon={SlidersHorizontal} label="List options" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <MenuSheet
          title={formatCount(lots.length, lotNoun)}
          subtitle={
            hasOrder ? 'Shuffle and then sort for a random order within each group.' : undefined
          }
          items={[...(hasOrder ? orderItems : []), basePriceItem, deleteItem]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'basePrice' && <BasePriceSheet auction={auction} onClose={closeSheet} />}
      {sheet === 'deleteAll' && (
        <ConfirmOpSheet
          auctionId={auction.id}
          op={{ type: 'removeLots', lotIds: deletableLots.map(lot => lot.id) }}
          title={`Delete ${deletableCountText}?`}
          message={`This cannot be undone. ${retentionNote ?? 'The list will be empty.'}`}
          confirmLabel={`Delete ${deletableCountText}`}
          successMessage={`${deletableCountText} deleted`}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
