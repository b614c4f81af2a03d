import FileText from 'lucide-react-native/icons/file-text';
import Gavel from 'lucide-react-native/icons/gavel';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { Card } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { colors } from '../../theme/tokens';

const FEATURES = [
  { Icon: Gavel, title: 'Unlimited auctions', detail: 'Player, team or number draft' },
  { Icon: WifiOff, title: 'Offline hosting', detail: 'Syncs when you reconnect' },
  { Icon: FileText, title: 'Reports', detail: 'Share as CSV or PDF' },
];

export function CommonFeatures({ isDetailed }: { isDetailed: boolean }) {
  if (!isDetailed) {
    return (
      <AppText variant="caption" tone="textSubtle" className="text-center">
        All plans: {FEATURES.map(({ title }) => title.toLowerCase()).join(', ')}
      </AppText>
    );
  }
  return (
    <Card className="gap-3 p-5">
      <SectionLabel>In all plans</SectionLabel>
      <View className="flex-row gap-6">
        {FEATURES.map(({ Icon, title, detail }) => (
          <View key={title} className="flex-1 flex-row items-center gap-3">
            <Icon size={24} color={colors.actionText} />
            <View className="flex-1">
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" tone="textSubtle">
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
