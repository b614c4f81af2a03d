import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SHIELD_OUTLINE_PATH, SHIELD_SHADE_PATH, SHIELD_VIEW_BOX } from '../../../domain/palette';
import type { Team } from '../../../domain/schemas/team';
import { colors, getTeamColor } from '../../theme/tokens';
import { StoredImage } from '../Images/StoredImage';
import { Initials } from './Initials';

/** A round logo of this size leaves the team's colour visible on every side. */
const LOGO_SCALE = 0.7;

interface TeamShieldProps {
  team: Pick<Team, 'name' | 'colorIndex'> & Partial<Pick<Team, 'auctionId' | 'imageId'>>;
  size?: number;
}

export function TeamShield({ team, size = 36 }: TeamShieldProps) {
  const { auctionId, imageId } = team;
  const logoSize = size * LOGO_SCALE;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={SHIELD_VIEW_BOX}>
        <Path d={SHIELD_OUTLINE_PATH} fill={getTeamColor(team.colorIndex)} />
        <Path d={SHIELD_SHADE_PATH} fill={colors.background} opacity={0.12} />
      </Svg>
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ paddingBottom: size * 0.06 }}
      >
        <Initials name={team.name} size={size * 0.92} tone="background" />
        {auctionId && imageId ? (
          <StoredImage
            auctionId={auctionId}
            imageId={imageId}
            style={{ width: logoSize, height: logoSize, borderRadius: logoSize / 2 }}
          />
        ) : null}
      </View>
    </View>
  );
}
