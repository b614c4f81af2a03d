import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { canDelete, hasEnded } from '../../../domain/auctionState';
import { getRefusalMessage } from '../../../domain/refusals';
import type { Auction } from '../../../domain/schemas/auction';
import { IconButton } from '../../components/Button/IconButton';
import { CancelAuctionSheet } from '../../components/HostTools/CancelAuctionSheet';
import { DeleteAuctionSheet } from '../../components/HostTools/DeleteAuctionSheet';
import { DuplicateAuctionSheet } from '../../components/HostTools/DuplicateAuctionSheet';
import { MenuSheet, type MenuItem } from '../../components/Sheet/MenuSheet';

export function SetupMenu({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'duplicate' | 'cancel' | 'delete' | null>(null);
  const closeSheet = () => setSheet(null);
  const auctionId = auction.id;

  const items: MenuItem[] = compact([
    !hasEnded(auction) && {
      icon: Settings2,
      title: 'Edit auction',
      onPress: () => navigation.navigate('EditAuction', { auctionId }),
    },
    {
      icon: ChartColumn,
      title: 'Report',
      onPress: () => navigation.navigate('Report', { auctionId }),
    },
    { icon: Copy, title: 'Duplicate for next season', onPress: () => setSheet('duplicate') },
    !hasEnded(auction) && {
      icon: Ban,
      title: 'Cancel auction',
      isDestructive: true,
      onPress: () => setSheet('cancel'),
    },
    {
      icon: Trash2,
      title: 'Delete auction',
      subtitle: canDelete(auction) ? undefined : getRefusalMessage('auction not deletable'),
      isDestructive: true,
      isDisabled: !canDelete(auction),
      onPress: () => setSheet('delete'),
    },
  ]);

  return (
    <>
      <IconButton icon={Ellipsis} label="Auction options" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && <MenuSheet title={auction.name} items={items} onClose={closeSheet} />}
      {sheet === 'duplicate' && <DuplicateAuctionSheet auction={auction} onClose={closeSheet} />}
      {sheet === 'cancel' && <CancelAuctionSheet auction={auction} onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteAuctionSheet auction={auction} onClose={closeSheet} />}
    </>
  );
}
