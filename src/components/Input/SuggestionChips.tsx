import { ScrollView, View } from 'react-native';
import { usePaneCount } from '../../hooks/usePaneCount';
import { Chip } from '../Button/Chip';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  value: string;
  onChange(value: string): void;
}

/** Values for the text field above. They scroll in one line on a phone and wrap on a tablet. */
export function SuggestionChips({ suggestions, value, onChange }: SuggestionChipsProps) {
  const isWrapped = usePaneCount() > 1;
  if (suggestions.length === 0) return null;

  const chips = suggestions.map(suggestion => (
    <Chip
      key={suggestion}
      label={suggestion}
      isSelected={suggestion === value}
      onPress={() => onChange(suggestion)}
    />
  ));
  if (isWrapped) {
    return (
      <View role="radiogroup" className="flex-row flex-wrap gap-x-1.5">
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter grow-0"
      contentContainerClassName="gap-1.5 px-gutter"
    >
      {chips}
    </ScrollView>
  );
}
