import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { OptionRow } from '../../components/Input/OptionRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { AppText } from '../../components/Text/AppText';
import { colors } from '../../theme/tokens';
import type { MappingField } from './mappingFields';

/** Two cells fit a line; an odd last cell fills its line. */
const CELL_CLASS_NAME = 'min-w-[40%] flex-1';

function MappingButton({ field, onPress }: { field: MappingField; onPress(): void }) {
  return (
    <View className="gap-2">
      <AppText aria-hidden variant="label" tone="textSubtle">
        {field.label}
      </AppText>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${field.value}`}
        onPress={() => onPress()}
        className="min-h-[52px] flex-row items-center gap-1 rounded-input border border-border bg-surface py-1.5 pl-4 pr-3 active:opacity-70"
      >
        <AppText variant="captionStrong" numberOfLines={2} className="flex-1 text-left">
          {field.value}
        </AppText>
        <ChevronDown size={16} color={colors.actionText} />
      </Pressable>
    </View>
  );
}

interface MappingPanelProps {
  fields: MappingField[];
  /** The last cell of the grid. */
  children: ReactNode;
}

export function MappingPanel({ fields, children }: MappingPanelProps) {
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const openField = fields.find(field => field.label === openLabel);
  return (
    <View className="flex-row flex-wrap gap-3">
      {fields.map(field => (
        <View key={field.label} className={CELL_CLASS_NAME}>
          <MappingButton field={field} onPress={() => setOpenLabel(field.label)} />
        </View>
      ))}
      <View className={CELL_CLASS_NAME}>{children}</View>
      {openField && (
        <Sheet
          title={openField.label}
          subtitle={openField.prompt}
          onClose={() => setOpenLabel(null)}
        >
          <View role="radiogroup" className="gap-2">
            {openField.options.map(({ onSelect, ...option }, index) => (
              <OptionRow
                key={index}
                {...option}
                onPress={() => {
                  onSelect();
                  setOpenLabel(null);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
