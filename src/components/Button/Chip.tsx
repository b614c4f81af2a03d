import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { AppText } from '../Text/AppText';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** One of a few short choices. The touch target is taller than the pill. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'items-center rounded-full border px-3.5 py-2',
          isSelected ? 'border-action bg-action/25' : 'border-border bg-surface',
        )}
      >
        <AppText variant={isSelected ? 'captionStrong' : 'caption'} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
