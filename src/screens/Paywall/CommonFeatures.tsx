import { clsx } from 'clsx';
import FileText from 'lucide-react-native/icons/file-text';
import Gavel from 'lucide-react-native/icons/gavel';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { Card } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { colors } from '../../theme/tokens';

const FEATURES = [
  { Icon: Gavel, label: 'As many auctions as you like' },
  { Icon: Zap, label: 'Live bids on every phone' },
  { Icon: WifiOff, label: 'Keeps running offline' },
  { Icon: FileText, label: 'CSV and PDF reports' },
];

export function CommonFeatures({ isRow }: { isRow: boolean }) {
  return (
    <Card className="gap-3 p-4">
      <SectionLabel>In every plan</SectionLabel>
      <View className={clsx('gap-3', isRow && 'flex-row')}>
        {FEATURES.map(({ Icon, label }) => (
          <View key={label} className={clsx('flex-row items-center gap-2.5', isRow && 'flex-1')}>
            <Icon size={18} color={colors.actionText} />
            <AppText className="flex-1">{label}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
