import { showRoutePicker } from 'react-airplay';
import { Linking, Platform } from 'react-native';

/** The system's list of displays. Neither platform lets an app start mirroring by itself. */
export interface RoutePicker {
  kind: 'airPlay' | 'castSettings';
  openPicker(): Promise<void>;
}

export const routePicker: RoutePicker =
  Platform.OS === 'ios'
    ? { kind: 'airPlay', openPicker: () => showRoutePicker({ prioritizesVideoDevices: true }) }
    : {
        kind: 'castSettings',
        openPicker: () => Linking.sendIntent('android.settings.CAST_SETTINGS'),
      };
