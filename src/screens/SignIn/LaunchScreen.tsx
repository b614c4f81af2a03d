import { View } from 'react-native';
import { BrandMark } from '../../components/Artwork/BrandMark';

/** Continues the native launch screen while the stored session is read. */
export function LaunchScreen() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="flex-1 items-center justify-center bg-background"
    >
      <BrandMark size={104} />
    </View>
  );
}
