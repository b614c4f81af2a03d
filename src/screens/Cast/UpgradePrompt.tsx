import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { BrandMark } from '../../components/Artwork/BrandMark';
import { ActionButton } from '../../components/Button/ActionButton';
import { ProgressBar } from '../../components/Feedback/ProgressBar';
import { StateMessage } from '../../components/Feedback/StateMessage';
import { SpotlightCard } from '../../components/Layout/Card';
import { ScreenBody, ScreenFooter } from '../../components/Layout/Screen';
import { AppText } from '../../components/Text/AppText';
import { usePaywall } from '../../hooks/usePaywall';
import { getTeamColor } from '../../theme/tokens';

const BAR_FRACTIONS = [0.45, 0.8, 0.35, 0.65];

function TelevisionArtwork({ auctionName }: { auctionName: string }) {
  return (
    <View aria-hidden className="w-full max-w-[360px] items-center">
      <SpotlightCard className="aspect-video w-full flex-row items-center gap-4 p-4">
        <View className="flex-[3] gap-2">
          <BrandMark size={48} />
          <AppText variant="displaySmall" numberOfLines={2} className="text-left uppercase">
            {auctionName}
          </AppText>
        </View>
        <View className="flex-[2] gap-1.5">
          {BAR_FRACTIONS.map((fraction, colorIndex) => (
            <View key={colorIndex} className="rounded-lg border border-border bg-surface p-2.5">
              <ProgressBar value={fraction} total={1} color={getTeamColor(colorIndex)} />
            </View>
          ))}
        </View>
      </SpotlightCard>
      <View className="h-4 w-8 bg-border" />
      <View className="h-1.5 w-28 rounded-full bg-borderActive" />
    </View>
  );
}

/** A purchase changes the plan, and the screen then requests the address by itself. */
export function UpgradePrompt({ auctionName }: { auctionName: string }) {
  const openPaywall = usePaywall();
  return (
    <>
      <ScreenBody>
        <StateMessage
          artwork={<TelevisionArtwork auctionName={auctionName} />}
          title="Upgrade for the big screen"
          message="Show every bid, the countdown and each team's budget live on a TV or projector. It comes with Pro and Premium."
        />
      </ScreenBody>
      <ScreenFooter>
        <ActionButton
          label="Upgrade plan"
          icon={Sparkles}
          onPress={() => openPaywall({ reason: 'cast' })}
        />
      </ScreenFooter>
    </>
  );
}
