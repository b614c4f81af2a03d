import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Banner } from '../../components/Feedback/Banner';
import { enqueueToast } from '../../components/Feedback/toasts';
import { SwitchRow } from '../../components/Input/SwitchRow';
import { RowGroup } from '../../components/Layout/Card';
import { LabeledSection } from '../../components/Layout/LabeledSection';
import { requestPushPermission } from '../../notifications/tasks/permission';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/selectors/preferenceSelectors';
import { preferencesChanged } from '../../store/slices/preferencesSlice';

const TOGGLES = [
  {
    name: 'notifyStart',
    icon: CalendarClock,
    title: 'Auction start',
    subtitle: '15 minutes before, and on time',
  },
  {
    name: 'notifyKeyBids',
    icon: TrendingUp,
    title: 'Key bids',
    subtitle: 'At twice the base price',
  },
  { name: 'notifyFinal', icon: Timer, title: 'Final moments', subtitle: 'When 10 seconds remain' },
] as const;

function PermissionBanner() {
  const dispatch = useAppDispatch();
  const { push, crashReporter } = useServices();
  const permission = useAppSelector(state => state.notifications.permission);

  function openSystemSettings() {
    push.openSystemSettings().catch(error => {
      crashReporter.recordError(error, 'openSystemSettings');
      enqueueToast('error', 'Open Settings and choose Gavelday, then Notifications');
    });
  }

  if (permission === 'denied') {
    return (
      <Banner
        icon={BellOff}
        tone="highlight"
        title="Turn on in Settings."
        message="Until then, alerts show only inside the app."
        onPress={openSystemSettings}
      />
    );
  }
  if (permission !== 'undetermined') return null;
  return (
    <Banner
      icon={Bell}
      tone="actionText"
      title="Allow notifications"
      message="to be reminded when the app is closed."
      onPress={() => dispatch(requestPushPermission())}
    />
  );
}

export function NotificationSection() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return (
    <LabeledSection title="Notifications">
      <PermissionBanner />
      <RowGroup>
        {TOGGLES.map(({ name, ...rowProps }) => (
          <SwitchRow
            key={name}
            {...rowProps}
            value={preferences[name]}
            onChange={value => dispatch(preferencesChanged({ [name]: value }))}
          />
        ))}
      </RowGroup>
    </LabeledSection>
  );
}
