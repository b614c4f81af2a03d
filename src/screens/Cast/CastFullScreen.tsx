import Minimize from 'lucide-react-native/icons/minimize';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button/IconButton';
import { useWakeLock } from '../../hooks/useWakeLock';
import type { RootScreenProps } from '../../navigation/routes';
import { CastPage } from './CastPage';

const BUTTON_MARGIN = 12;

/** The page alone, for a mirrored or cabled display. */
export function CastFullScreen({ navigation, route }: RootScreenProps<'CastFullScreen'>) {
  const insets = useSafeAreaInsets();
  useWakeLock();

  return (
    <View className="flex-1 bg-background">
      <StatusBar hidden />
      <CastPage url={route.params.url} />
      <View
        className="absolute"
        style={{
          top: Math.max(insets.top, BUTTON_MARGIN),
          left: Math.max(insets.left, BUTTON_MARGIN),
        }}
      >
        <IconButton icon={Minimize} label="Exit full screen" onPress={navigation.goBack} />
      </View>
    </View>
  );
}
