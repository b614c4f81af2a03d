import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/tokens';
import { ActionButton, type IconComponent } from '../Button/ActionButton';
import { AppText } from '../Text/AppText';

interface StateMessageProps {
  title: string;
  message: string;
  icon?: IconComponent;
  /** Shown in place of an icon. */
  artwork?: ReactNode;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** An empty or final state: what this is, and what to do next. It centres itself in its parent. */
export function StateMessage({ title, message, icon: Icon, artwork, children }: StateMessageProps) {
  return (
    <View className="grow items-center justify-center gap-5 px-gutter py-6">
      {artwork}
      {Icon && (
        <View className="h-[72px] w-[72px] items-center justify-center rounded-3xl border border-borderActive bg-action/15">
          <Icon size={32} color={colors.actionText} />
        </View>
      )}
      <View className="max-w-[320px] gap-2">
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
        <AppText tone="textSubtle" className="text-center">
          {message}
        </AppText>
      </View>
      {children !== undefined && <View className="w-full max-w-[260px] gap-3">{children}</View>}
    </View>
  );
}

interface LoadFailureProps {
  /** What could not be loaded, as in "Couldn't load your auctions". */
  subject: string;
  isOffline: boolean;
  onRetry(): void;
}

export function LoadFailure({ subject, isOffline, onRetry }: LoadFailureProps) {
  return (
    <StateMessage
      icon={isOffline ? WifiOff : CloudAlert}
      title={isOffline ? "You're offline" : `Couldn't load ${subject}`}
      message={
        isOffline
          ? `Reconnect to load ${subject}.`
          : 'Something went wrong on our side. Nothing is lost.'
      }
    >
      <ActionButton label="Retry" icon={RotateCw} variant="secondary" onPress={onRetry} />
    </StateMessage>
  );
}
