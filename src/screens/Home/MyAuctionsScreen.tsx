import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../components/Button/ActionButton';
import { LoadingState } from '../../components/Feedback/LoadingState';
import { Screen, ScreenBody } from '../../components/Layout/Screen';
import { TabHeader } from '../../components/Layout/ScreenHeader';
import { SectionGrid } from '../../components/Layout/SectionGrid';
import { HomeSyncBanners } from '../../components/Sync/HomeSyncBanners';
import { useActivePlan } from '../../hooks/useActivePlan';
import { usePaywall } from '../../hooks/usePaywall';
import { useAppSelector } from '../../store/hooks';
import { actionGlow, colors } from '../../theme/tokens';
import { FirstAuctionPrompt } from './FirstAuctionPrompt';
import { MembershipCard } from './MembershipCard';
import { groupMemberships } from './membershipSections';

const SKELETON_HEIGHTS = [180, 104, 104, 78];
/** In a narrower window, the full label would push the button below the title. */
const MIN_WIDTH_WITH_FULL_LABEL = 380;

function MembershipList({ onCreate, onJoin }: { onCreate(): void; onJoin(): void }) {
  const { memberships, hasFailed } = useAppSelector(state => state.myAuctions);

  if (!memberships?.length) {
    return (
      <ScreenBody>
        {memberships ? (
          <FirstAuctionPrompt onCreate={onCreate} onJoin={onJoin} />
        ) : (
          <LoadingState
            subject="your auctions"
            hasFailed={hasFailed}
            skeletonHeights={SKELETON_HEIGHTS}
          />
        )}
      </ScreenBody>
    );
  }
  return (
    <SectionGrid
      sections={groupMemberships(memberships)}
      getKey={({ auction }) => auction.id}
      renderCard={membership => <MembershipCard membership={membership} />}
      ListFooterComponent={<View className="h-24" />}
    />
  );
}

export function MyAuctionsScreen() {
  const navigation = useNavigation();
  const plan = useActivePlan();
  const openPaywall = usePaywall();
  const isEmpty = useAppSelector(state => state.myAuctions.memberships?.length === 0);
  const hasFullLabel = useWindowDimensions().width >= MIN_WIDTH_WITH_FULL_LABEL;

  const openJoin = () => navigation.navigate('Join');
  const openCreateForm = () => navigation.navigate('CreateAuction');
  const handleCreate = () =>
    plan === 'none' ? openPaywall({ reason: 'createAuction' }, openCreateForm) : openCreateForm();

  return (
    <Screen hasTabBar isFullWidth>
      <TabHeader
        title="My Auctions"
        actions={
          !isEmpty && (
            <ActionButton
              label={hasFullLabel ? 'Join with code' : 'Join'}
              accessibilityLabel="Join with code"
              icon={KeyRound}
              variant="secondary"
              size="compact"
              onPress={openJoin}
            />
          )
        }
      />
      <HomeSyncBanners />
      <MembershipList onCreate={handleCreate} onJoin={openJoin} />
      <Pressable
        role="button"
        aria-label="New auction"
        onPress={handleCreate}
        className="absolute bottom-4 right-gutter h-[60px] w-[60px] items-center justify-center rounded-full bg-action active:opacity-70"
        style={actionGlow}
      >
        <Plus size={28} color={colors.text} />
      </Pressable>
    </Screen>
  );
}
