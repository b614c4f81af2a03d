import { getReadableVersion, isTablet } from 'react-native-device-info';

export interface DeviceInfo {
  isTablet: boolean;
  /** The version and build number of the installed app. */
  appVersion: string;
}

export function readDeviceInfo(): DeviceInfo {
  return { isTablet: isTablet(), appVersion: getReadableVersion() };
}
