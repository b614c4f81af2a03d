import { compact } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { hasEnded, isRunning } from '../../../../domain/auctionState';
import { getRefusalMessage } from '../../../../domain/refusals';
import type { Auction } from '../../../../domain/schemas/auction';
import { FORMAT_WORDING, formatCount } from '../../../../domain/wording';
import type { MenuItem } from '../../../components/Sheet/MenuSheet';
import type { OpenSheet } from './liveSheet';

export function getHostMenuItems(auction: Auction, openSheet: OpenSheet): MenuItem[] {
  if (hasEnded(auction)) return [];
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const unsoldCount = auction.lotCounts.unsold;
  const isLotOpen = auction.currentLotId !== null;
  return compact([
    { title: 'People', icon: UsersRound, onPress: () => openSheet({ kind: 'participants' }) },
    { title: `Add a ${lotNoun}`, icon: Plus, onPress: () => openSheet({ kind: 'addLot' }) },
    {
      title: `Assign a ${lotNoun}`,
      icon: UserRoundPlus,
      onPress: () => openSheet({ kind: 'pickLotToAssign' }),
    },
    unsoldCount > 0 && {
      title: 'Another round',
      subtitle: `${formatCount(unsoldCount, lotNoun)} unsold`,
      icon: Repeat,
      onPress: () => openSheet({ kind: 'reoffer' }),
    },
    isRunning(auction) && {
      title: auction.lotCounts.pending > 0 ? 'Finish early' : 'Finish',
      subtitle: isLotOpen ? getRefusalMessage('lot is open', auction.format) : undefined,
      icon: Flag,
      isDestructive: true,
      isDisabled: isLotOpen,
      onPress: () => openSheet({ kind: 'finish' }),
    },
  ]);
}

interface GuestContext {
  hasOwnTeam: boolean;
  isTeamLocked: boolean;
}

export function getGuestMenuItems(
  auction: Auction,
  { hasOwnTeam, isTeamLocked }: GuestContext,
  openSheet: OpenSheet,
): MenuItem[] {
  const isChangeOffered = hasOwnTeam && auction.format !== 'team' && !hasEnded(auction);
  const isChangeDisabled = isTeamLocked || auction.claimedTeamCount === auction.teamCount;
  const disabledReason = getRefusalMessage(isTeamLocked ? 'team locked' : 'all teams taken');
  return compact([
    isChangeOffered && {
      title: 'Change team',
      subtitle: isChangeDisabled ? disabledReason : undefined,
      icon: ArrowLeftRight,
      isDisabled: isChangeDisabled,
      onPress: () => openSheet({ kind: 'changeTeam' }),
    },
    {
      title: 'Leave auction',
      icon: LogOut,
      isDestructive: true,
      onPress: () => openSheet({ kind: 'leave' }),
    },
  ]);
}
