import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Cast from 'lucide-react-native/icons/cast';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { canDelete } from '../../../domain/auctionState';
import { getRefusalMessage } from '../../../domain/refusals';
import type { Auction } from '../../../domain/schemas/auction';
import { LeaveAuctionSheet } from '../../components/Auction/LeaveAuctionSheet';
import { IconButton } from '../../components/Button/IconButton';
import { DeleteAuctionSheet } from '../../components/HostTools/DeleteAuctionSheet';
import { DuplicateAuctionSheet } from '../../components/HostTools/DuplicateAuctionSheet';
import { MenuSheet, type MenuItem } from '../../components/Sheet/MenuSheet';
import { useAuctionSelector } from '../../store/hooks';
import { selectIsHost } from '../../store/selectors/auctionSelectors';
import { SaleCorrectionSheets } from './SaleCorrectionSheets';

type SheetName = 'menu' | 'correct' | 'duplicate' | 'delete' | 'leave';

/** The header's menu button, and the sheets that it leads to. */
export function ReportMenu({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  const isHost = useAuctionSelector(selectIsHost, auction.id);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  // With `pop`, a screen that is already in the stack is returned to and not opened twice.
  const openScreen = (name: 'ActivityLog' | 'Setup' | 'Cast') =>
    navigation.navigate(name, { auctionId: auction.id }, { pop: true });

  const hasCorrectableSale = auction.lotCounts.sold > 0 && auction.status !== 'cancelled';
  const hostItems: MenuItem[] = compact([
    hasCorrectableSale && {
      title: 'Correct a sale',
      icon: Pencil,
      onPress: () => setOpenSheet('correct'),
    },
    { title: 'Big screen', icon: Cast, onPress: () => openScreen('Cast') },
    { title: 'Setup', icon: Settings2, onPress: () => openScreen('Setup') },
    { title: 'Duplicate for next season', icon: Copy, onPress: () => setOpenSheet('duplicate') },
    {
      title: 'Delete auction',
      subtitle: canDelete(auction) ? undefined : getRefusalMessage('auction not deletable'),
      icon: Trash2,
      isDestructive: true,
      isDisabled: !canDelete(auction),
      onPress: () => setOpenSheet('delete'),
    },
  ]);
  const leaveItem: MenuItem = {
    title: 'Leave auction',
    icon: LogOut,
    isDestructive: true,
    onPress: () => setOpenSheet('leave'),
  };
  const items: MenuItem[] = [
    { title: 'Activity', icon: ScrollText, onPress: () => openScreen('ActivityLog') },
    ...(isHost ? hostItems : [leaveItem]),
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Report menu" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet title={auction.name} items={items} onClose={closeSheet} />
      )}
      {openSheet === 'correct' && <SaleCorrectionSheets auction={auction} onClose={closeSheet} />}
      {openSheet === 'duplicate' && (
        <DuplicateAuctionSheet auction={auction} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && <DeleteAuctionSheet auction={auction} onClose={closeSheet} />}
      {openSheet === 'leave' && <LeaveAuctionSheet auction={auction} onClose={closeSheet} />}
    </>
  );
}
