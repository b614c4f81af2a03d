import { upperFirst } from 'es-toolkit';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FORMAT_WORDING } from '../../../domain/wording';
import { FORMAT_ICONS } from '../../components/Auction/FormatIcon';
import { SQUAD_SIZE_LABELS } from '../../components/HostTools/teamForm';
import { getNextKeyProps } from '../../components/Input/returnKey';
import { RowGroup } from '../../components/Layout/Card';
import { formatAmountText, getDefaultIncrement, type AuctionFormApi } from './auctionFormValues';
import { AmountSettingField, SettingField } from './SettingField';
import { StartTimeRow } from './StartTimeRow';

interface BiddingSettingsProps {
  form: AuctionFormApi;
  isNewAuction: boolean;
}

/** In a new auction, the increment follows the budget until the host enters an increment. */
export function BiddingSettings({ form, isNewAuction }: BiddingSettingsProps) {
  const format = useWatch({ control: form.control, name: 'format' });
  const [isIncrementDerived, setIsIncrementDerived] = useState(isNewAuction);

  function deriveIncrement(budget: number) {
    if (!isIncrementDerived) return;
    const text = formatAmountText(getDefaultIncrement(budget), form.getValues('unit'));
    form.setValue('increment', text, { shouldValidate: form.formState.isSubmitted });
  }

  return (
    <RowGroup>
      <AmountSettingField
        form={form}
        name="defaultBudget"
        label={`${upperFirst(FORMAT_WORDING[format].teamNoun)} budget`}
        icon={Wallet}
        onAmountChange={deriveIncrement}
        {...getNextKeyProps(form.setFocus, 'defaultMaxSquad')}
      />
      <SettingField
        form={form}
        name="defaultMaxSquad"
        label={SQUAD_SIZE_LABELS[format]}
        icon={FORMAT_ICONS[format]}
        {...getNextKeyProps(form.setFocus, 'increment')}
      />
      <AmountSettingField
        form={form}
        name="increment"
        label="Minimum increment"
        icon={TrendingUp}
        onAmountChange={() => setIsIncrementDerived(false)}
        {...getNextKeyProps(form.setFocus, 'timerSec')}
      />
      <SettingField
        form={form}
        name="timerSec"
        label="Bid timer"
        aria-label="Bid timer in seconds"
        suffix="s"
        icon={Timer}
      />
      <StartTimeRow form={form} />
    </RowGroup>
  );
}
