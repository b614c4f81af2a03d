import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { formatCount } from '../../../domain/wording';
import { SoundSwitchRow } from '../../components/Input/SoundSwitchRow';
import { RowGroup } from '../../components/Layout/Card';
import { LabeledSection } from '../../components/Layout/LabeledSection';
import { ListRow } from '../../components/Layout/ListRow';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/selectors/preferenceSelectors';
import { HiddenHostsSheet } from './HiddenHostsSheet';

export function PreferenceSection() {
  const hostCount = Object.keys(useAppSelector(selectPreferences).hiddenHosts).length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <LabeledSection title="Preferences">
      <RowGroup>
        <SoundSwitchRow />
        <ListRow
          icon={EyeOff}
          title="Hidden hosts"
          subtitle={`${hostCount > 0 ? formatCount(hostCount, 'host') : 'Nobody'} hidden from Search`}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <HiddenHostsSheet onClose={() => setIsSheetOpen(false)} />}
    </LabeledSection>
  );
}
