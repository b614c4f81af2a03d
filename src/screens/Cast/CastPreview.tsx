import { useIsFocused } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import { View } from 'react-native';
import { ActionButton } from '../../components/Button/ActionButton';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { CastPage } from './CastPage';

export function CastPreview({ url, onFullScreen }: { url: string; onFullScreen(): void }) {
  // Under another screen, the page would keep its listener and its sounds running.
  const isFocused = useIsFocused();
  return (
    <View className="overflow-hidden rounded-card border border-borderActive bg-surface">
      <View className="aspect-video w-full bg-background">
        {isFocused && <CastPage url={url} />}
      </View>
      <View className="flex-row items-center border-t border-border pl-4">
        <SectionLabel className="flex-1">Live preview</SectionLabel>
        <ActionButton
          label="Full screen"
          icon={Maximize}
          variant="link"
          size="compact"
          onPress={onFullScreen}
        />
      </View>
    </View>
  );
}
