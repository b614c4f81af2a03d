import { View } from 'react-native';
import { ActionButton } from '../Button/ActionButton';
import { AppText } from '../Text/AppText';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  /** Names what will happen or be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  /** Does not close the sheet; the caller does, once the action has succeeded. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  isPending = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="textSubtle">{message}</AppText>
      <View className="gap-2.5">
        <ActionButton
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isPending={isPending}
          onPress={onConfirm}
        />
        <ActionButton label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
