import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { amountTextSchema } from '../../../domain/amountParsing';
import { getLotDetails } from '../../../domain/import/preview';
import type { Auction } from '../../../domain/schemas/auction';
import type { LotDetails } from '../../../domain/schemas/lot';
import { FORMAT_WORDING, formatCount } from '../../../domain/wording';
import { ActionButton } from '../../components/Button/ActionButton';
import { IconButton } from '../../components/Button/IconButton';
import { Banner } from '../../components/Feedback/Banner';
import { formatAmountInput } from '../../components/Input/amountInput';
import { getDefaultBasePrice } from '../../components/HostTools/lotForm';
import { AmountField } from '../../components/Input/AmountField';
import { FieldError } from '../../components/Input/FieldError';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { AppText } from '../../components/Text/AppText';
import { usePaneCount } from '../../hooks/usePaneCount';
import { ListSummary } from './ListSummary';
import { buildMappingFields } from './mappingFields';
import { MappingPanel } from './MappingPanel';
import { PreviewList } from './PreviewList';
import { describeAssumptions, describeOutcome } from './previewWording';
import { useImportPreview } from './useImportPreview';
import type { LoadedList } from './useListSource';

const formSchema = z.object({ defaultBasePrice: amountTextSchema });

interface PreviewStepProps {
  auction: Auction;
  list: LoadedList;
  onChangeList(): void;
  onAdd(lots: LotDetails[]): void;
}

export function PreviewStep({ auction, list, onChangeList, onAdd }: PreviewStepProps) {
  const preview = useImportPreview(auction, list.sheets);
  const { lots, mapping, limitMessage } = preview;
  const hasTwoPanes = usePaneCount() > 1;
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const suggestedPrice = getDefaultBasePrice(auction, preview.existingLots);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { defaultBasePrice: formatAmountInput(suggestedPrice, auction.unit) },
  });
  const defaultPriceText = useWatch({ control, name: 'defaultBasePrice' });
  const defaultBasePrice = amountTextSchema.safeParse(defaultPriceText).data ?? null;
  const outcome = describeOutcome(preview);

  const settings = (
    <>
      {mapping.priceWarning !== null && (
        <Banner icon={TriangleAlert} tone="highlight" title={mapping.priceWarning} />
      )}
      <MappingPanel fields={buildMappingFields(preview)}>
        <AmountField
          control={control}
          name="defaultBasePrice"
          label="Default price"
          unit={auction.unit}
          returnKeyType="done"
        />
      </MappingPanel>
      {describeAssumptions(preview).map(text => (
        <AppText key={text} variant="caption" tone="textSubtle" numberOfLines={3}>
          {text}
        </AppText>
      ))}
    </>
  );

  return (
    <Screen isFullWidth={hasTwoPanes}>
      <ScreenHeader
        title="Check the list"
        subtitle={list.name}
        actions={<IconButton icon={Pencil} label="Change list" onPress={onChangeList} />}
      />
      <View className="flex-1 flex-row">
        {hasTwoPanes && (
          <View className="w-[45%]">
            <ScreenBody>
              <ListSummary auction={auction} lots={getLotDetails(lots, defaultBasePrice ?? 0)} />
              {settings}
            </ScreenBody>
          </View>
        )}
        <View className="flex-1">
          <PreviewList
            preview={preview}
            defaultBasePrice={defaultBasePrice}
            unit={auction.unit}
            header={!hasTwoPanes && settings}
          />
        </View>
      </View>
      <ScreenFooter>
        <FieldError message={limitMessage ?? undefined} />
        {outcome !== '' && limitMessage === null && (
          <AppText variant="caption" tone="textSubtle" className="text-center">
            {outcome}
          </AppText>
        )}
        <ActionButton
          label={
            lots.length > 0 ? `Add ${formatCount(lots.length, lotNoun)}` : `No ${lotNoun}s to add`
          }
          isDisabled={lots.length === 0 || limitMessage !== null}
          onPress={handleSubmit(values => onAdd(getLotDetails(lots, values.defaultBasePrice)))}
        />
      </ScreenFooter>
    </Screen>
  );
}
