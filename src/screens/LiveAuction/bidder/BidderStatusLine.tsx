import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Crown from 'lucide-react-native/icons/crown';
import Send from 'lucide-react-native/icons/send';
import Shield from 'lucide-react-native/icons/shield';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import type { IconComponent } from '../../../components/Button/ActionButton';
import { AppText, type TextTone } from '../../../components/Text/AppText';
import { colors } from '../../../theme/tokens';
import type { BidderStatus } from './bidderState';

const STATUS_STYLES: Record<BidderStatus['kind'], { Icon: IconComponent; tone: TextTone }> = {
  idle: { Icon: Shield, tone: 'textSubtle' },
  sending: { Icon: Send, tone: 'actionText' },
  leading: { Icon: Crown, tone: 'success' },
  outbid: { Icon: TrendingDown, tone: 'danger' },
  failed: { Icon: CircleAlert, tone: 'danger' },
  blocked: { Icon: CircleSlash, tone: 'highlight' },
  won: { Icon: Trophy, tone: 'success' },
};

interface BidderStatusLineProps {
  status: BidderStatus;
  /** Null for a team whose squad is full or that has skipped. */
  maxBidText: string | null;
}

export function BidderStatusLine({ status, maxBidText }: BidderStatusLineProps) {
  const { Icon, tone } = STATUS_STYLES[status.kind];
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="max-w-full flex-row items-center gap-1.5">
        <View>
          <Icon size={15} color={colors[tone]} />
        </View>
        <AppText variant="captionStrong" tone={tone} className="shrink">
          {status.text}
        </AppText>
      </View>
      {maxBidText !== null && status.kind !== 'failed' && (
        <AppText variant="caption" tone="textSubtle">
          You can bid up to <AppText variant="captionStrong">{maxBidText}</AppText>
        </AppText>
      )}
    </View>
  );
}
