import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ActionButton } from '../Button/ActionButton';
import { IconButton } from '../Button/IconButton';
import { Card } from '../Layout/Card';
import { AppText } from '../Text/AppText';

const DISCARD_QUESTION = 'Discard what you entered?';

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      style={style}
      className="pointer-events-none rounded-t-[28px] border border-b-0 border-borderActive bg-surfaceRaised"
    />
  );
}

export function SheetHandle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-text/25" />
    </View>
  );
}

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose(): void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  return (
    <View className="flex-row items-start gap-3">
      <View className="min-h-11 flex-1 justify-center">
        <AppText
          role="heading"
          variant="displayMedium"
          numberOfLines={3}
          className="text-left uppercase"
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="textSubtle" className="text-left">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </View>
  );
}

export function DiscardPrompt({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }) {
  useAnnouncement(DISCARD_QUESTION);
  return (
    <Card className="gap-3 p-4">
      <AppText role="alert" variant="bodyStrong">
        {DISCARD_QUESTION}
      </AppText>
      <View className="flex-row gap-2">
        <ActionButton
          label="Keep editing"
          variant="secondary"
          size="compact"
          className="flex-1"
          onPress={onKeep}
        />
        <ActionButton
          label="Discard"
          variant="danger"
          size="compact"
          className="flex-1"
          onPress={onDiscard}
        />
      </View>
    </Card>
  );
}
