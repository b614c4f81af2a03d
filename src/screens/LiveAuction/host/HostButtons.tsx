import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Auction } from '../../../../domain/schemas/auction';
import { ActionButton } from '../../../components/Button/ActionButton';
import { AppText } from '../../../components/Text/AppText';
import { useHostAction } from '../../../hooks/useHostAction';
import { enqueueOp } from '../../../store/actions/enqueueOps';
import { usePressLock } from '../timing/usePressLock';

/** With larger text, three buttons fit a narrow phone only without their icons. */
const MAX_FONT_SCALE_WITH_ICONS = 1.3;

export function ControlHint({ children }: { children: string }) {
  return (
    <AppText variant="caption" tone="textSubtle" className="text-center">
      {children}
    </AppText>
  );
}

/** The secondary actions above the host's main one. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View className="flex-row gap-2">{children}</View>;
}

export function ToolbarButton({ icon, ...props }: ComponentProps<typeof ActionButton>) {
  const { fontScale } = useWindowDimensions();
  return (
    <ActionButton
      variant="secondary"
      size="compact"
      icon={fontScale > MAX_FONT_SCALE_WITH_ICONS ? undefined : icon}
      className="shrink grow !px-1.5"
      {...props}
    />
  );
}

export function PauseButton({ auction }: { auction: Auction }) {
  const runHostAction = useHostAction(auction.id);
  const isLocked = usePressLock(auction.status);
  const isPaused = auction.status === 'paused';
  return (
    <ToolbarButton
      label={isPaused ? 'Resume' : 'Pause'}
      icon={isPaused ? Play : Pause}
      variant={isPaused ? 'primary' : 'secondary'}
      isLocked={isLocked}
      onPress={() => runHostAction(enqueueOp(auction.id, { type: isPaused ? 'resume' : 'pause' }))}
    />
  );
}
