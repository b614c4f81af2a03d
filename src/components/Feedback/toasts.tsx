import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors } from '../../theme/tokens';
import { AppText } from '../Text/AppText';

const TOAST_KINDS = {
  success: { Icon: CircleCheck, color: colors.success },
  error: { Icon: CircleAlert, color: colors.danger },
  info: { Icon: Bell, color: colors.highlight },
};
type ToastKind = keyof typeof TOAST_KINDS;

interface ToastOptions {
  /** A second line. */
  detail?: string;
  onPress?(): void;
}

export function enqueueToast(
  kind: ToastKind,
  message: string,
  { detail, onPress }: ToastOptions = {},
): void {
  AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
  Toast.show({
    type: kind,
    text1: message,
    text2: detail,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

function renderToast(
  kind: ToastKind,
  { text1, text2, isVisible, onPress }: ToastConfigParams<unknown>,
) {
  const { Icon, color } = TOAST_KINDS[kind];
  return (
    <View aria-hidden={!isVisible} className="w-full max-w-readable px-gutter">
      <Pressable
        role="alert"
        onPress={onPress}
        className="min-h-[52px] flex-row items-center gap-3 rounded-card border bg-surfaceRaised px-4 py-3 active:opacity-70"
        style={{ borderColor: color }}
      >
        <Icon size={20} color={color} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{text1}</AppText>
          {Boolean(text2) && (
            <AppText variant="caption" tone="textSubtle">
              {text2}
            </AppText>
          )}
        </View>
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => renderToast('success', params),
  error: params => renderToast('error', params),
  info: params => renderToast('info', params),
};

/** Keeps a toast below the buttons of a ScreenHeader. */
const TOP_OFFSET = 64;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_OFFSET}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}
