import Airplay from 'lucide-react-native/icons/airplay';
import Cast from 'lucide-react-native/icons/cast';
import Maximize from 'lucide-react-native/icons/maximize';
import { View } from 'react-native';
import { ActionButton } from '../../components/Button/ActionButton';
import { enqueueToast } from '../../components/Feedback/toasts';
import { Sheet } from '../../components/Sheet/Sheet';
import { AppText } from '../../components/Text/AppText';
import { useServices } from '../../services/ServicesContext';

const FULL_SCREEN_STEP = 'Come back here and tap Show full screen.';

export const MIRRORING_GUIDES = {
  airPlay: {
    name: 'AirPlay',
    icon: Airplay,
    pickerLabel: 'Choose an AirPlay device',
    steps: [
      'Open Control Center and tap Screen Mirroring.',
      'Choose your TV. It must be on the same Wi-Fi.',
      FULL_SCREEN_STEP,
    ],
  },
  castSettings: {
    name: 'Cast',
    icon: Cast,
    pickerLabel: 'Open cast settings',
    steps: [
      'Open the cast settings. Some phones call them Smart View or Screen Cast.',
      'Choose your TV. It must be on the same Wi-Fi.',
      FULL_SCREEN_STEP,
    ],
  },
};

export function MirrorSheet({ onFullScreen, onClose }: { onFullScreen(): void; onClose(): void }) {
  const { crashReporter, routePicker } = useServices();
  const { name, icon, pickerLabel, steps } = MIRRORING_GUIDES[routePicker.kind];

  function openPicker() {
    routePicker.openPicker().catch(error => {
      crashReporter.recordError(error, 'openRoutePicker');
      enqueueToast('error', "Couldn't open the list of screens", {
        detail: "Start mirroring from your device's own controls.",
      });
    });
  }

  return (
    <Sheet title={`${name} or mirror`} onClose={onClose}>
      {steps.map((step, index) => (
        <View key={step} className="flex-row items-center gap-3">
          <View className="h-9 w-9 items-center justify-center rounded-full bg-action/20">
            <AppText variant="displaySmall" tone="actionText">
              {index + 1}
            </AppText>
          </View>
          <AppText className="flex-1">{step}</AppText>
        </View>
      ))}
      <AppText variant="caption" tone="textSubtle">
        Mirroring shows whatever is on this device. To run the auction from it as well, open the
        link on a laptop or in the TV's browser.
      </AppText>
      <View className="gap-2.5">
        <ActionButton label={pickerLabel} icon={icon} onPress={openPicker} />
        <ActionButton
          label="Show full screen"
          icon={Maximize}
          variant="secondary"
          onPress={onFullScreen}
        />
      </View>
    </Sheet>
  );
}
