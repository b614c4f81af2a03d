import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';
import { describeActivity } from '../../../domain/activityWording';
import type { Auction } from '../../../domain/schemas/auction';
import { CardRow } from '../../components/Layout/CardRow';
import { AppText } from '../../components/Text/AppText';
import { formatDay, formatTimeOfDay } from '../../components/Text/dateFormat';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { colors, getTintColor } from '../../theme/tokens';
import type { ActivityEntry } from './activityEntries';
import { OP_ICONS } from './opIcons';

interface ActivityRowProps {
  auction: Auction;
  entry: ActivityEntry;
  now: number;
}

export function ActivityRow({ auction, entry, now }: ActivityRowProps) {
  const { type, summary, issuedAt, isFirstOfDay, isLastOfDay } = entry;
  const { title, detail } = describeActivity(type, summary, auction);
  const time = formatTimeOfDay(issuedAt);
  const [Icon, tone] = OP_ICONS[type];
  return (
    <View className="px-gutter">
      {isFirstOfDay && (
        <SectionLabel className="pb-2.5 pt-4">
          {isSameDay(issuedAt, now) ? 'Today' : formatDay(issuedAt, now)}
        </SectionLabel>
      )}
      <CardRow isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <View accessible className="flex-row items-center gap-3 py-3">
          <View
            className="h-9 w-9 items-center justify-center rounded-full"
            style={{ backgroundColor: getTintColor(tone) }}
          >
            <Icon size={18} color={colors[tone]} />
          </View>
          <View className="flex-1">
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" tone="textSubtle">
              {detail ? `${time} · ${detail}` : time}
            </AppText>
          </View>
        </View>
      </CardRow>
    </View>
  );
}
