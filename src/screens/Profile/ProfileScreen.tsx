import { View } from 'react-native';
import { LoadingSkeleton } from '../../components/Feedback/LoadingSkeleton';
import { LoadFailure } from '../../components/Feedback/StateMessage';
import { Screen, ScreenBody } from '../../components/Layout/Screen';
import { TabHeader } from '../../components/Layout/ScreenHeader';
import { AppText } from '../../components/Text/AppText';
import { usePaneCount } from '../../hooks/usePaneCount';
import { useRetry } from '../../hooks/useRetry';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';
import { selectProfile } from '../../store/selectors/sessionSelectors';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { IdentityCard } from './IdentityCard';
import { NotificationSection } from './NotificationSection';
import { PlanCard } from './PlanCard';
import { PreferenceSection } from './PreferenceSection';

function ProfileDetails() {
  const profile = useAppSelector(selectProfile);
  const isOnline = useAppSelector(selectIsOnline);
  const retryConnection = useRetry();

  if (!profile && isOnline) return <LoadingSkeleton blockHeights={[90, 130, 200]} />;
  if (!profile) return <LoadFailure subject="your profile" isOffline onRetry={retryConnection} />;
  return (
    <>
      <View className="gap-3">
        <IdentityCard profile={profile} />
        <PlanCard profile={profile} />
      </View>
      <NotificationSection />
    </>
  );
}

export function ProfileScreen() {
  const { appVersion } = useServices().deviceInfo;
  const hasTwoColumns = usePaneCount() > 1;
  const columnClassName = hasTwoColumns ? 'flex-1 gap-5' : 'gap-5';
  return (
    <Screen hasTabBar isFullWidth={hasTwoColumns}>
      <TabHeader title="Profile" />
      <ScreenBody>
        <View className={hasTwoColumns ? 'flex-row gap-5' : 'gap-5'}>
          <View className={columnClassName}>
            <ProfileDetails />
          </View>
          <View className={columnClassName}>
            <PreferenceSection />
            <AboutSection />
            <AccountSection />
          </View>
        </View>
        <AppText variant="caption" tone="textSubtle" className="text-center">
          Gavelday {appVersion}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
