import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import { useWindowDimensions, View } from 'react-native';
import { BrandMark } from '../../components/Artwork/BrandMark';
import { AppText } from '../../components/Text/AppText';
import { colors } from '../../theme/tokens';

const MIN_HEIGHT_FOR_ILLUSTRATION = 740;

function BidIllustration() {
  return (
    <View aria-hidden className="mt-6 w-full max-w-[304px]">
      <View className="-rotate-2 flex-row items-center gap-3 rounded-card border border-highlight bg-surface px-4 py-2.5">
        <Trophy size={24} color={colors.highlight} />
        <AppText variant="bodyStrong" className="flex-1">
          Top bid
        </AppText>
        <AppText variant="displayMedium" tone="highlight">
          1,250
        </AppText>
      </View>
      <View className="mx-3 mt-2 rotate-1 flex-row items-center gap-3 rounded-card border border-border bg-surface/60 px-4 py-2.5">
        <TrendingDown size={22} color={colors.textSubtle} />
        <AppText variant="bodyStrong" tone="textSubtle" className="flex-1">
          Outbid
        </AppText>
        <AppText variant="displaySmall" tone="textSubtle">
          1,200
        </AppText>
      </View>
    </View>
  );
}

export function SignInHero() {
  const { height } = useWindowDimensions();
  return (
    <View className="grow items-center justify-center gap-2">
      <BrandMark size={104} />
      <AppText role="heading" aria-label="Gavelday" variant="displayHuge" className="mt-2">
        GAVEL
        <AppText variant="displayHuge" tone="highlight">
          DAY
        </AppText>
      </AppText>
      <AppText tone="textSubtle" className="max-w-[260px] text-center">
        Live player auctions for any sport. Every bid, on every screen.
      </AppText>
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <BidIllustration />}
    </View>
  );
}
