import { useWindowDimensions, View } from 'react-native';
import { BrandMark } from '../../components/Artwork/BrandMark';
import { AppText } from '../../components/Text/AppText';

/** In a shorter window the mark would push the suggested tier out of view. */
const MIN_HEIGHT_FOR_MARK = 720;

export function PaywallHero({ title, isLarge }: { title: string; isLarge: boolean }) {
  const { height } = useWindowDimensions();
  return (
    <View className="items-center gap-2.5">
      {height >= MIN_HEIGHT_FOR_MARK && <BrandMark size={isLarge ? 80 : 56} />}
      <View className="gap-0.5">
        <AppText
          role="heading"
          variant={isLarge ? 'displayHuge' : 'displayLarge'}
          className="text-center uppercase"
        >
          {title}
        </AppText>
        <AppText tone="textSubtle" className="text-center">
          Only hosts pay. Everyone else joins free.
        </AppText>
      </View>
    </View>
  );
}
