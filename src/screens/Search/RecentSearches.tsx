import { without } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from '../../components/Text/AppText';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { colors } from '../../theme/tokens';

interface RecentSearchChipProps {
  search: string;
  onSelect(): void;
  onRemove(): void;
}

/** The pill is drawn behind its two buttons, whose touch targets are taller than it. */
function RecentSearchChip({ search, onSelect, onRemove }: RecentSearchChipProps) {
  return (
    <View className="flex-row">
      <View className="absolute inset-x-0 inset-y-1 rounded-full border border-border bg-surface" />
      <Pressable
        role="button"
        aria-label={`Search for ${search}`}
        onPress={() => onSelect()}
        className="min-h-11 min-w-11 max-w-[200px] justify-center pl-4 active:opacity-70"
      >
        <AppText variant="caption" numberOfLines={1}>
          {search}
        </AppText>
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Remove ${search}`}
        onPress={() => onRemove()}
        className="min-h-11 w-11 items-center justify-center active:opacity-70"
      >
        <X size={14} color={colors.textSubtle} />
      </Pressable>
    </View>
  );
}

interface RecentSearchesProps {
  searches: string[];
  onSelect(search: string): void;
  onChange(searches: string[]): void;
}

export function RecentSearches({ searches, onSelect, onChange }: RecentSearchesProps) {
  if (searches.length === 0) return <View className="h-2" />;
  return (
    <View className="pb-2">
      <View className="flex-row items-center justify-between px-gutter">
        <SectionLabel>Recent</SectionLabel>
        <Pressable
          role="button"
          onPress={() => onChange([])}
          className="min-h-11 justify-center pl-4 active:opacity-70"
        >
          <AppText variant="captionStrong" tone="highlight">
            Clear all
          </AppText>
        </Pressable>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {searches.map(search => (
          <RecentSearchChip
            key={search}
            search={search}
            onSelect={() => onSelect(search)}
            onRemove={() => onChange(without(searches, search))}
          />
        ))}
      </ScrollView>
    </View>
  );
}
