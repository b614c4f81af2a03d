import { View } from 'react-native';
import { formatAuctionAmount, formatInteger } from '../../../domain/amountFormat';
import type { ImportProblem, PreviewLot } from '../../../domain/import/preview';
import type { AmountUnit } from '../../../domain/schemas/auction';
import { LotAvatar } from '../../components/Artwork/LotAvatar';
import { AppText } from '../../components/Text/AppText';

interface PreviewLotRowProps {
  lot: PreviewLot;
  /** Null while the field holds no valid amount. */
  defaultBasePrice: number | null;
  unit: AmountUnit;
  repeatNote: string | undefined;
}

export function PreviewLotRow({ lot, defaultBasePrice, unit, repeatNote }: PreviewLotRowProps) {
  const basePrice = lot.basePrice ?? defaultBasePrice;
  return (
    <View accessible className="min-h-[60px] flex-row items-center gap-3 py-2">
      <LotAvatar lot={lot} />
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={2} className="text-left">
          {lot.label}
        </AppText>
        {lot.role !== null && (
          <AppText variant="caption" tone="textSubtle" numberOfLines={1} className="text-left">
            {lot.role}
          </AppText>
        )}
        {repeatNote !== undefined && (
          <AppText variant="captionStrong" tone="highlight">
            {repeatNote}
          </AppText>
        )}
      </View>
      <View className="items-end">
        <AppText variant="displaySmall">
          {basePrice === null ? '–' : formatAuctionAmount(basePrice, unit)}
        </AppText>
        {lot.basePrice === null && (
          <AppText variant="footnote" tone="textSubtle">
            Default
          </AppText>
        )}
      </View>
    </View>
  );
}

export function ProblemRow({ problem }: { problem: ImportProblem }) {
  return (
    <View accessible className="gap-0.5 py-3">
      <View className="flex-row items-center gap-3">
        <AppText variant="bodyStrong" numberOfLines={1} className="flex-1 text-left">
          {problem.excerpt}
        </AppText>
        <AppText variant="label" tone="textSubtle">
          Line {formatInteger(problem.lineNumber)}
        </AppText>
      </View>
      <AppText variant="caption" tone="danger" className="text-left">
        {problem.message}
      </AppText>
    </View>
  );
}
