import { Pressable } from 'react-native';
import { colors } from '../../theme/tokens';
import type { IconComponent } from './ActionButton';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
}

export function IconButton({ icon: Icon, label, onPress }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-input border border-border bg-background/50 active:opacity-70"
    >
      <Icon size={20} color={colors.text} />
    </Pressable>
  );
}
