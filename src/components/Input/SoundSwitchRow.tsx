import Volume2 from 'lucide-react-native/icons/volume-2';
import {
  useReadSoundSettingQuery,
  useWriteSoundSettingMutation,
} from '../../store/api/soundSettingApi';
import { enqueueFailureToast } from '../Feedback/requestToasts';
import { SwitchRow } from './SwitchRow';

export function SoundSwitchRow() {
  const { data: isEnabled = true } = useReadSoundSettingQuery();
  const [writeSetting] = useWriteSoundSettingMutation();
  return (
    <SwitchRow
      icon={Volume2}
      title="Auction sounds"
      subtitle="Bids, the countdown and the gavel"
      value={isEnabled}
      onChange={value => writeSetting(value).unwrap().catch(enqueueFailureToast)}
    />
  );
}
