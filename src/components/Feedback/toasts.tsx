import { clsx } from 'clsx';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors } from '../../theme/tokens';
import { AppText } from '../Text/AppText';

// Both positions leave the header's buttons free. A success is followed by the user's next tap, so
// it also leaves the tabs under the header free.
const OVER_HEADER_TITLE = 'px-[70px]';
const BELOW_HEADER = 'px-gutter pt-14';

const styles = StyleSheet.create({ frame: { pointerEvents: 'box-none' } });

const TOAST_KINDS = {
  success: { Icon: CircleCheck, color: colors.success, positionClass: OVER_HEADER_TITLE },
  error: { Icon: CircleAlert, color: colors.danger, positionClass: BELOW_HEADER },
  info: { Icon: Bell, color: colors.highlight, positionClass: BELOW_HEADER },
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
  const { Icon, color, positionClass } = TOAST_KINDS[kind];
  return (
    <View
      aria-hidden={!isVisible}
      className={clsx('w-full max-w-readable', positionClass)}
      style={styles.frame}
    >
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

const TOP_OFFSET = 8;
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
