import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  bidSent: 'impactMedium',
  outbid: 'notificationWarning',
  won: 'notificationSuccess',
} as const;

export type HapticName = keyof typeof FEEDBACK_TYPES;

export interface Haptics {
  triggerFeedback(name: HapticName): void;
}

export const haptics: Haptics = { triggerFeedback: name => trigger(FEEDBACK_TYPES[name]) };
