import { clamp } from 'es-toolkit';
import { View } from 'react-native';

interface ProgressBarProps {
  value: number;
  total: number;
  color: string;
}

/** Decorative: the figures that it shows must also stand beside it as text. */
export function ProgressBar({ value, total, color }: ProgressBarProps) {
  const percentage = total > 0 ? clamp((value / total) * 100, 0, 100) : 0;
  return (
    <View aria-hidden className="h-[5px] overflow-hidden rounded-full bg-text/10">
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: color }}
      />
    </View>
  );
}
