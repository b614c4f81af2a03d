import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { AppText } from '../Text/AppText';

interface SegmentedTabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-input border border-border bg-surface px-1">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 py-1 active:opacity-70"
          >
            <View
              className={clsx('grow justify-center rounded-[10px] px-1', isSelected && 'bg-action')}
            >
              <AppText
                variant="captionStrong"
                tone={isSelected ? 'text' : 'textSubtle'}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
