import { upperFirst } from 'es-toolkit';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import { useWatch } from 'react-hook-form';
import { FORMAT_WORDING } from '../../../domain/wording';
import { FORMAT_ICONS } from '../../components/Auction/FormatIcon';
import { SQUAD_SIZE_LABELS } from '../../components/HostTools/teamForm';
import { getNextKeyProps } from '../../components/Input/returnKey';
import { RowGroup } from '../../components/Layout/Card';
import type { AuctionFormApi } from './auctionFormValues';
import { AmountSettingField, SettingField } from './SettingField';
import { StartTimeRow } from './StartTimeRow';

export function BiddingSettings({ form }: { form: AuctionFormApi }) {
  const format = useWatch({ control: form.control, name: 'format' });
  return (
    <RowGroup>
      <AmountSettingField
        form={form}
        name="defaultBudget"
        label={`${upperFirst(FORMAT_WORDING[format].teamNoun)} budget`}
        icon={Wallet}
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
