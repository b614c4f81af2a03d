import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import type { Auction } from '../../../../domain/schemas/auction';
import { ActionButton } from '../../../components/Button/ActionButton';
import { AppText } from '../../../components/Text/AppText';
import { useHostAction } from '../../../hooks/useHostAction';
import { enqueueOp } from '../../../store/actions/enqueueOps';
import { usePressLock } from '../timing/usePressLock';

export function ControlHint({ children }: { children: string }) {
  return (
    <AppText variant="caption" tone="textSubtle" className="text-center">
      {children}
    </AppText>
  );
}

/** The secondary actions above the host's main one. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

export function ToolbarButton(props: ComponentProps<typeof ActionButton>) {
  return <ActionButton variant="secondary" size="compact" className="grow" {...props} />;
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
