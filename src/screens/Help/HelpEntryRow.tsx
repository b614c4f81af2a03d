import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/Text/AppText';
import { colors } from '../../theme/tokens';
import type { HelpEntry } from './helpSections';

export function HelpEntryRow({ question, answer }: HelpEntry) {
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[52px] flex-row items-center gap-3 py-3 active:opacity-70"
      >
        <AppText variant="bodyStrong" tone={isExpanded ? 'highlight' : 'text'} className="flex-1">
          {question}
        </AppText>
        <Chevron size={18} color={isExpanded ? colors.highlight : colors.textSubtle} />
      </Pressable>
      {isExpanded && (
        <AppText tone="textSubtle" className="pb-4">
          {answer}
        </AppText>
      )}
    </View>
  );
}
