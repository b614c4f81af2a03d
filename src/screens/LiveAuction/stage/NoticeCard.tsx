import { View } from 'react-native';
import { VioletTile } from '../../../components/Artwork/VioletTile';
import type { IconComponent } from '../../../components/Button/ActionButton';
import { FigureRow } from '../../../components/HostTools/FigureRow';
import { Divider, SpotlightCard } from '../../../components/Layout/Card';
import { AppText } from '../../../components/Text/AppText';
import { colors } from '../../../theme/tokens';
import { useStageSizes } from '../useStageSizes';
import type { Notice } from './notices';

/** Stands where the lot card would, while there is no lot or result to show. */
export function NoticeCard({ icon: Icon, notice }: { icon: IconComponent; notice: Notice }) {
  const sizes = useStageSizes();
  return (
    <SpotlightCard>
      <View style={{ padding: sizes.padding, gap: sizes.padding }}>
        <View className="flex-row items-center gap-3.5">
          <VioletTile size={sizes.avatar}>
            <Icon size={sizes.avatar * 0.48} color={colors.highlight} />
          </VioletTile>
          <View className="flex-1">
            <AppText role="heading" variant="displayMedium" className="uppercase">
              {notice.title}
            </AppText>
            <AppText variant="caption" tone="textSubtle">
              {notice.message}
            </AppText>
          </View>
        </View>
        <Divider />
        <FigureRow figures={notice.figures} />
      </View>
    </SpotlightCard>
  );
}
