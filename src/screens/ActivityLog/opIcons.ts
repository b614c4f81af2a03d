import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import Hand from 'lucide-react-native/icons/hand';
import ListMinus from 'lucide-react-native/icons/list-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Shield from 'lucide-react-native/icons/shield';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { OpType } from '../../../domain/schemas/op';
import type { IconComponent } from '../../components/Button/ActionButton';
import type { TextTone } from '../../components/Text/AppText';

export const OP_ICONS: Record<OpType, [IconComponent, TextTone]> = {
  updateSettings: [Settings2, 'actionText'],
  start: [Play, 'success'],
  pause: [Pause, 'textSubtle'],
  resume: [Play, 'textSubtle'],
  finish: [Flag, 'success'],
  cancel: [Ban, 'danger'],
  addTeams: [Shield, 'actionText'],
  updateTeam: [Shield, 'highlight'],
  removeTeam: [Shield, 'danger'],
  takeTeam: [Shield, 'actionText'],
  releaseTeam: [UserMinus, 'highlight'],
  removeParticipant: [UserMinus, 'danger'],
  addLots: [ListPlus, 'actionText'],
  updateLot: [Pencil, 'actionText'],
  repriceLots: [Pencil, 'actionText'],
  removeLots: [ListMinus, 'danger'],
  reorderLots: [ArrowDownUp, 'actionText'],
  reofferLots: [Repeat, 'actionText'],
  openLot: [Megaphone, 'textSubtle'],
  placeBidForTeam: [Hand, 'textSubtle'],
  undoBid: [Undo2, 'highlight'],
  closeLot: [Gavel, 'actionText'],
  assignLot: [UserCheck, 'success'],
  correctSale: [Pencil, 'highlight'],
  returnLot: [Undo2, 'danger'],
  dismissOpResults: [ListMinus, 'textSubtle'],
};
