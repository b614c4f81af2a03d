import FastForward from 'lucide-react-native/icons/fast-forward';
import Gavel from 'lucide-react-native/icons/gavel';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { amountUnitSchema } from '../../../domain/schemas/auction';
import { FORMAT_WORDING } from '../../../domain/wording';
import { Chip } from '../../components/Button/Chip';
import { SwitchRow } from '../../components/Input/SwitchRow';
import { TextField } from '../../components/Input/TextField';
import { RowGroup } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { SectionLabel } from '../../components/Text/SectionLabel';
import type { AuctionFormApi } from './auctionFormValues';
import { IncrementTiers } from './IncrementTiers';

export function MoreOptions({ form }: { form: AuctionFormApi }) {
  const { control } = form;
  const { field: unitField } = useController({ control, name: 'unit' });
  const { field: manualCloseField } = useController({ control, name: 'isManualClose' });
  const { field: autoOpenField } = useController({ control, name: 'isAutoOpenEnabled' });
  const { lotNoun, teamNoun } = FORMAT_WORDING[useWatch({ control, name: 'format' })];

  return (
    <View className="gap-5">
      <View className="gap-1">
        <SectionLabel>Amounts in</SectionLabel>
        <View role="radiogroup" className="flex-row flex-wrap gap-x-1.5">
          {amountUnitSchema.options.map(unit => (
            <Chip
              key={unit}
              label={unit === 'points' ? 'Points' : unit}
              isSelected={unit === unitField.value}
              onPress={() => unitField.onChange(unit)}
            />
          ))}
        </View>
        <AppText variant="caption" tone="textSubtle">
          Changes only how amounts look. No money moves.
        </AppText>
      </View>
      <TextField
        control={control}
        name="defaultMinSquad"
        label="Minimum squad"
        placeholder="A full squad"
        hint={`Each ${teamNoun} must keep enough budget for this many ${lotNoun}s. 0 turns that off.`}
        keyboardType="number-pad"
        returnKeyType="done"
      />
      <IncrementTiers form={form} />
      <RowGroup>
        <SwitchRow
          icon={Gavel}
          title="Close bidding myself"
          subtitle="No countdown. You call Sold."
          value={manualCloseField.value}
          onChange={manualCloseField.onChange}
        />
        <SwitchRow
          icon={FastForward}
          title={`Auto-open the next ${lotNoun}`}
          subtitle="A few seconds after each result."
          value={autoOpenField.value}
          onChange={autoOpenField.onChange}
        />
      </RowGroup>
    </View>
  );
}
