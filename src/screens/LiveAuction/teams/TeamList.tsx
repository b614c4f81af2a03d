import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import type { Team } from '../../../../domain/schemas/team';
import { FORMAT_WORDING } from '../../../../domain/wording';
import { SectionLabel } from '../../../components/Text/SectionLabel';
import { useAuctionSelector } from '../../../store/hooks';
import { selectAuction, selectOwnTeam } from '../../../store/selectors/auctionSelectors';
import { layout } from '../../../theme/tokens';
import { EmptyListText } from '../details/ListPlaceholder';
import { selectLeadingTeam, selectTeamsOwnFirst } from '../liveSelectors';
import type { PaneProps } from '../sheets/liveSheet';
import { TeamCard } from './TeamCard';
import { describeBidLimit } from './teamText';

/** So few cards share the strip's width instead of scrolling. */
const MAX_UNSCROLLED_TEAM_COUNT = 2;
const STRIP_PADDING = { paddingHorizontal: layout.gutter };

/** Every team, the user's own first: a strip on a phone and a column on a tablet. */
export function TeamList({
  auctionId,
  onOpenSheet,
  variant,
}: PaneProps & { variant: 'strip' | 'column' }) {
  const auction = useAuctionSelector(selectAuction, auctionId);
  const teams = useAuctionSelector(selectTeamsOwnFirst, auctionId);
  const ownTeam = useAuctionSelector(selectOwnTeam, auctionId);
  const leadingTeam = useAuctionSelector(selectLeadingTeam, auctionId);
  const isStrip = variant === 'strip';
  if (!auction || (isStrip && teams.length === 0)) return null;

  const renderCard = (team: Team) => (
    <TeamCard
      team={team}
      unit={auction.unit}
      limitText={describeBidLimit(auction, team)}
      isOwn={team === ownTeam}
      isLeading={team === leadingTeam}
      isWide={!isStrip}
      onOpenSheet={onOpenSheet}
    />
  );
  if (isStrip && teams.length <= MAX_UNSCROLLED_TEAM_COUNT) {
    return (
      <View className="-mr-2 flex-row flex-wrap gap-y-2">
        {teams.map(team => (
          <View key={team.id} className="grow">
            {renderCard(team)}
          </View>
        ))}
      </View>
    );
  }

  const { teamNoun } = FORMAT_WORDING[auction.format];
  return (
    <View className={isStrip ? '-mx-gutter' : 'flex-1 gap-2.5'}>
      {!isStrip && <SectionLabel>{`${teamNoun}s · Budget left`}</SectionLabel>}
      <FlashList
        horizontal={isStrip}
        data={teams}
        keyExtractor={team => team.id}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={isStrip ? STRIP_PADDING : undefined}
        ListEmptyComponent={<EmptyListText>{`No ${teamNoun}s yet.`}</EmptyListText>}
        renderItem={({ item: team }) => renderCard(team)}
      />
    </View>
  );
}
