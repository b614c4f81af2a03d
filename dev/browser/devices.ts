const NO_INSETS = { top: 0, bottom: 0 };

/** Viewports and safe areas, in points. The displays show the big screen instead of the app. */
export const DEVICES = {
  smallPhone: { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 24 } },
  largeTextPhone: { width: 390, height: 844, insets: { top: 47, bottom: 24 } },
  tabletPortrait: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  tabletLandscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  display720p: { width: 1280, height: 720, insets: NO_INSETS },
  display1080p: { width: 1920, height: 1080, insets: NO_INSETS },
  display2160p: { width: 3840, height: 2160, insets: NO_INSETS },
};

export type DeviceName = keyof typeof DEVICES;

export const APP_DEVICES: DeviceName[] = [
  'smallPhone',
  'phone',
  'largeTextPhone',
  'tabletPortrait',
  'tabletLandscape',
];
