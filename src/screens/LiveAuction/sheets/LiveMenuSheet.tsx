import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { hasEnded } from '../../../../domain/auctionState';
import type { Auction } from '../../../../domain/schemas/auction';
import { FORMAT_WORDING } from '../../../../domain/wording';
import { SoundSwitchRow } from '../../../components/Input/SoundSwitchRow';
import { MenuSheet } from '../../../components/Sheet/MenuSheet';
import { useAuctionSelector } from '../../../store/hooks';
import { selectIsHost, selectOwnTeam } from '../../../store/selectors/auctionSelectors';
import { selectIsOwnTeamLocked } from '../liveSelectors';
import type { OpenSheet } from './liveSheet';
import { getGuestMenuItems, getHostMenuItems } from './menuItems';

interface LiveMenuSheetProps {
  auction: Auction;
  onOpenSheet: OpenSheet;
  onClose(): void;
}

export function LiveMenuSheet({ auction, onOpenSheet, onClose }: LiveMenuSheetProps) {
  const navigation = useNavigation();
  const isHost = useAuctionSelector(selectIsHost, auction.id);
  const hasOwnTeam = useAuctionSelector(selectOwnTeam, auction.id) !== null;
  const isTeamLocked = useAuctionSelector(selectIsOwnTeamLocked, auction.id);

  function openRoute(name: 'ActivityLog' | 'Report' | 'Setup') {
    navigation.navigate(name, { auctionId: auction.id }, { pop: true });
  }

  const routeItems = compact([
    { title: 'Activity', icon: ScrollText, onPress: () => openRoute('ActivityLog') },
    { title: 'Report', icon: ChartColumn, onPress: () => openRoute('Report') },
    isHost &&
      !hasEnded(auction) && { title: 'Setup', icon: Settings2, onPress: () => openRoute('Setup') },
  ]);
  const roleItems = isHost
    ? getHostMenuItems(auction, onOpenSheet)
    : getGuestMenuItems(auction, { hasOwnTeam, isTeamLocked }, onOpenSheet);

  return (
    <MenuSheet
      title={auction.name}
      subtitle={`${auction.sport} · ${FORMAT_WORDING[auction.format].name}`}
      items={[...routeItems, ...roleItems]}
      onClose={onClose}
    >
      <SoundSwitchRow />
    </MenuSheet>
  );
}
