import { clsx } from 'clsx';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { getRefusalMessage } from '../../../domain/refusals';
import { auctionFormatSchema, type AuctionFormat } from '../../../domain/schemas/lot';
import { FORMAT_WORDING } from '../../../domain/wording';
import { FORMAT_ICONS } from '../../components/Auction/FormatIcon';
import { AppText } from '../../components/Text/AppText';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { colors } from '../../theme/tokens';
import { DEFAULT_MAX_SQUADS, type AuctionFormApi } from './auctionFormValues';

const FORMAT_DESCRIPTIONS: Record<AuctionFormat, string> = {
  player: 'Teams bid for players to fill their squads.',
  team: 'Each bidder gets a budget and bids for whole teams.',
  number: 'Numbers are drawn at random. Teams bid or skip.',
};

interface FormatCardProps {
  format: AuctionFormat;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function FormatCard({ format, isSelected, isDisabled, onPress }: FormatCardProps) {
  const Icon = FORMAT_ICONS[format];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[78px] flex-1 items-center gap-1.5 rounded-card border px-1 pb-3 pt-3.5 active:opacity-70',
        isSelected ? 'border-action bg-action/15' : 'border-border bg-surface',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon size={24} color={isSelected ? colors.highlight : colors.textSubtle} />
      <AppText variant="captionStrong" className="text-center">
        {FORMAT_WORDING[format].name}
      </AppText>
    </Pressable>
  );
}

export function FormatCards({ form, isLocked }: { form: AuctionFormApi; isLocked: boolean }) {
  const { field } = useController({ control: form.control, name: 'format' });

  function selectFormat(format: AuctionFormat) {
    const hasDefaultMaxSquad =
      form.getValues('defaultMaxSquad') === String(DEFAULT_MAX_SQUADS[field.value]);
    if (hasDefaultMaxSquad) form.setValue('defaultMaxSquad', String(DEFAULT_MAX_SQUADS[format]));
    field.onChange(format);
  }

  return (
    <View className="gap-2">
      <SectionLabel>Format</SectionLabel>
      <View role="radiogroup" className="flex-row gap-2">
        {auctionFormatSchema.options.map(format => (
          <FormatCard
            key={format}
            format={format}
            isSelected={format === field.value}
            isDisabled={isLocked && format !== field.value}
            onPress={() => selectFormat(format)}
          />
        ))}
      </View>
      <AppText variant="caption" tone="textSubtle">
        {isLocked
          ? `${getRefusalMessage('format locked', field.value)}.`
          : FORMAT_DESCRIPTIONS[field.value]}
      </AppText>
    </View>
  );
}
