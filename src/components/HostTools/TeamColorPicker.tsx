import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { colors, TEAM_COLORS } from '../../theme/tokens';
import { SectionLabel } from '../Text/SectionLabel';

interface TeamColorPickerProps {
  colorIndex: number;
  onChange(colorIndex: number): void;
}

export function TeamColorPicker({ colorIndex, onChange }: TeamColorPickerProps) {
  return (
    <View className="gap-1">
      <SectionLabel>Colour</SectionLabel>
      <View role="radiogroup" className="flex-row flex-wrap justify-between">
        {TEAM_COLORS.map(({ name, value }, index) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={index === colorIndex}
            onPress={() => onChange(index)}
            className="h-11 w-[15%] justify-center active:opacity-70"
          >
            <View
              className="h-9 items-center justify-center rounded-xl"
              style={{ backgroundColor: value }}
            >
              {index === colorIndex && (
                <Check size={20} strokeWidth={3} color={colors.background} />
              )}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
