import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { Pressable, View } from 'react-native';
import { PLAN_FEATURES } from '../../../domain/plans';
import { RadialGlow } from '../../components/Artwork/Gradients';
import { AppText } from '../../components/Text/AppText';
import { Badge } from '../../components/Text/Badge';
import type { TierOffer } from '../../services/storeProducts';
import { colors } from '../../theme/tokens';
import { formatPeriod, formatRecurringPrice, listTierFeatures } from './paywallCopy';

function FeatureRow({ label, isIncluded }: { label: string; isIncluded: boolean }) {
  const Icon = isIncluded ? Check : Minus;
  return (
    <View className="flex-row items-center gap-2">
      <Icon size={16} color={isIncluded ? colors.success : colors.textSubtle} />
      <AppText tone={isIncluded ? 'text' : 'textSubtle'} className="flex-1">
        {label}
      </AppText>
    </View>
  );
}

interface TierCardProps {
  offer: TierOffer;
  fitLabel: string | null;
  isCurrent: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  /** One of three tall cards side by side. */
  isColumn: boolean;
  onPress(): void;
}

export function TierCard({
  offer,
  fitLabel,
  isCurrent,
  isSelected,
  isDisabled,
  isColumn,
  onPress,
}: TierCardProps) {
  const { name } = PLAN_FEATURES[offer.tier];
  const features = listTierFeatures(offer.tier);
  const badgeLabel = isCurrent ? 'Your plan' : fitLabel;
  const featureLabels = features.map(({ label }) => label);
  return (
    <Pressable
      role="radio"
      aria-label={compact([name, badgeLabel, formatRecurringPrice(offer), ...featureLabels]).join(
        ', ',
      )}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'overflow-hidden rounded-card active:opacity-70',
        // The padding makes up for the thinner border, so that selecting moves nothing.
        isSelected
          ? 'border-2 border-highlight bg-surfaceRaised'
          : 'border border-border bg-surface p-px',
        isColumn && 'flex-1',
        isDisabled && !isSelected && 'opacity-50',
      )}
    >
      {isSelected && <RadialGlow centerX={10} centerY={0} radius={100} opacity={0.45} />}
      <View className={isColumn ? 'gap-4 p-5' : 'gap-1.5 px-4 py-3'}>
        <View className={isColumn ? 'gap-3' : 'flex-row items-start gap-2'}>
          <View className="shrink grow flex-row flex-wrap items-center gap-x-2">
            <AppText variant="displayMedium" className="uppercase">
              {name}
            </AppText>
            {badgeLabel && (
              <Badge label={badgeLabel} tone={isCurrent ? 'textSubtle' : 'highlight'} />
            )}
          </View>
          <View className={clsx('flex-row flex-wrap items-baseline', !isColumn && 'pt-1.5')}>
            <AppText variant={isColumn ? 'displayLarge' : 'heading'}>{offer.price}</AppText>
            <AppText variant="caption" tone="textSubtle">
              /{formatPeriod(offer.period)}
            </AppText>
          </View>
        </View>
        <View className={isColumn ? 'gap-2.5' : 'gap-1'}>
          {features.map(feature => (
            <FeatureRow key={feature.label} {...feature} />
          ))}
        </View>
      </View>
    </Pressable>
  );
}
