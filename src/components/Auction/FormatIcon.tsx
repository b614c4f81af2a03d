import Hash from 'lucide-react-native/icons/hash';
import Shield from 'lucide-react-native/icons/shield';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import type { AuctionFormat } from '../../../domain/schemas/lot';
import { colors } from '../../theme/tokens';
import type { IconComponent } from '../Button/ActionButton';

export const FORMAT_ICONS: Record<AuctionFormat, IconComponent> = {
  player: UsersRound,
  team: Shield,
  number: Hash,
};

export function FormatIcon({ format }: { format: AuctionFormat }) {
  const Icon = FORMAT_ICONS[format];
  return (
    <View className="h-11 w-11 items-center justify-center rounded-input bg-action/20">
      <Icon size={22} color={colors.actionText} />
    </View>
  );
}
