import { ScrollView } from 'react-native';
import { Chip } from '../Button/Chip';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  value: string;
  onChange(value: string): void;
}

/** One scrolling line of values for the text field above it. */
export function SuggestionChips({ suggestions, value, onChange }: SuggestionChipsProps) {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter grow-0"
      contentContainerClassName="gap-1.5 px-gutter"
    >
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === value}
          onPress={() => onChange(suggestion)}
        />
      ))}
    </ScrollView>
  );
}
