import { View } from 'react-native';
import { BrandMark } from '../../components/Artwork/BrandMark';
import { RadialGlow } from '../../components/Artwork/Gradients';
import { TeamShield } from '../../components/Artwork/TeamShield';
import { ActionButton } from '../../components/Button/ActionButton';
import { StateMessage } from '../../components/Feedback/StateMessage';

function RivalsArtwork() {
  return (
    <View className="flex-row items-center gap-3">
      <View className="absolute -inset-y-14 inset-x-0">
        <RadialGlow opacity={0.35} />
      </View>
      <View className="mt-4 -rotate-12">
        <TeamShield team={{ name: 'A', colorIndex: 0 }} size={58} />
      </View>
      <BrandMark size={92} />
      <View className="mt-4 rotate-12">
        <TeamShield team={{ name: 'B', colorIndex: 1 }} size={58} />
      </View>
    </View>
  );
}

export function FirstAuctionPrompt({ onCreate, onJoin }: { onCreate(): void; onJoin(): void }) {
  return (
    <StateMessage
      artwork={<RivalsArtwork />}
      title="Create your first auction"
      message="Add teams, paste your player list and share one code."
    >
      <ActionButton label="Create auction" onPress={onCreate} />
      <ActionButton label="Join with code" variant="secondary" onPress={onJoin} />
    </StateMessage>
  );
}
