import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import type { Lot } from '../../../domain/schemas/lot';
import { formatCount } from '../../../domain/wording';
import { useAuctionSelector } from '../../store/hooks';
import { selectOptimisticState } from '../../store/selectors/optimisticState';
import type { RejectionGroup } from '../../store/selectors/rejectionSelectors';
import { colors } from '../../theme/tokens';
import { LotAvatar } from '../Artwork/LotAvatar';
import { ActionButton } from '../Button/ActionButton';
import { Card } from '../Layout/Card';
import { AppText } from '../Text/AppText';
import { describeRejectionGroup, type RejectionText } from './rejectionWording';

const MAX_ATTEMPT_COUNT = 3;
/** Keeps a sentence that starts with an Arabic or Hebrew name in reading order. */
const LEFT_TO_RIGHT_MARK = '\u200E';

interface RejectionCardProps {
  group: RejectionGroup;
  onCorrect(lot: Lot): void;
  onDismiss(): void;
}

function AttemptList({ attempts }: Pick<RejectionText, 'attempts'>) {
  const hiddenCount = attempts.length - MAX_ATTEMPT_COUNT;
  return (
    <View accessible className="gap-2 rounded-input bg-background/60 p-3">
      <AppText variant="label" tone="textSubtle">
        Not applied
      </AppText>
      {attempts.slice(-MAX_ATTEMPT_COUNT).map(({ opId, title, detail }) => (
        <View key={opId} className="flex-row gap-2">
          <View className="pt-0.5">
            <X size={14} color={colors.danger} />
          </View>
          <View className="flex-1">
            <AppText variant="caption">{title}</AppText>
            {Boolean(detail) && (
              <AppText variant="caption" tone="textSubtle">
                {detail}
              </AppText>
            )}
          </View>
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" tone="textSubtle">
          {`and ${formatCount(hiddenCount, 'earlier change')}`}
        </AppText>
      )}
    </View>
  );
}

export function RejectionCard({ group, onCorrect, onDismiss }: RejectionCardProps) {
  const state = useAuctionSelector(selectOptimisticState, group.auctionId);
  const { outcome, cause, attempts } = describeRejectionGroup(group, state);
  const lot = group.lotId === null ? undefined : state?.lots[group.lotId];
  const correctionLabel = lot?.status === 'sold' ? 'Correct sale' : 'Assign';

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-start gap-3">
        {lot && <LotAvatar lot={lot} />}
        <AppText tone="textSubtle" className="flex-1 text-left">
          <AppText variant="bodyStrong">{`${LEFT_TO_RIGHT_MARK}${outcome}:`}</AppText>
          {` ${cause}`}
        </AppText>
      </View>
      {attempts.length > 0 && <AttemptList attempts={attempts} />}
      <View className="flex-row gap-2">
        <ActionButton
          label="Dismiss"
          accessibilityLabel={`Dismiss: ${outcome}`}
          variant="secondary"
          size="compact"
          className="flex-1"
          onPress={onDismiss}
        />
        {lot && state?.auction.status !== 'cancelled' && (
          <ActionButton
            label={correctionLabel}
            accessibilityLabel={`${correctionLabel}: ${lot.label}`}
            size="compact"
            className="flex-1"
            onPress={() => onCorrect(lot)}
          />
        )}
      </View>
    </Card>
  );
}
