import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../Button/IconButton';
import { AppText } from '../Text/AppText';

/** The title shares its line with buttons, so it grows less with the system's text size. */
const MAX_HEADER_SCALE = 1.2;

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Buttons at the trailing edge. */
  actions?: ReactNode;
}

/** The header of a stack screen, with a back button. */
export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2.5 px-gutter py-3">
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <View className="flex-1">
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_SCALE}
          className="text-left"
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            tone="textSubtle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_SCALE}
            className="text-left"
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

/** The header of one of Home's tabs. */
export function TabHeader({ title, actions }: Omit<ScreenHeaderProps, 'subtitle'>) {
  return (
    <View className="min-h-[76px] flex-row flex-wrap items-center justify-between gap-2 px-gutter py-4">
      <AppText role="heading" variant="displayLarge" className="uppercase">
        {title}
      </AppText>
      {actions}
    </View>
  );
}
