import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ActivityLogScreen } from '../screens/ActivityLog/ActivityLogScreen';
import { CreateAuctionScreen } from '../screens/AuctionForm/CreateAuctionScreen';
import { EditAuctionScreen } from '../screens/AuctionForm/EditAuctionScreen';
import { CastFullScreen } from '../screens/Cast/CastFullScreen';
import { CastScreen } from '../screens/Cast/CastScreen';
import { HelpScreen } from '../screens/Help/HelpScreen';
import { ImportLotsScreen } from '../screens/ImportLots/ImportLotsScreen';
import { JoinScreen } from '../screens/Join/JoinScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { LiveAuctionScreen } from '../screens/LiveAuction/LiveAuctionScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { SetupScreen } from '../screens/Setup/SetupScreen';
import { LaunchScreen } from '../screens/SignIn/LaunchScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus } from '../store/selectors/sessionSelectors';
import { HomeTabs } from './HomeTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const sessionStatus = useAppSelector(selectSessionStatus);
  const orientation = useServices().deviceInfo.isTablet ? 'default' : 'portrait_up';
  if (sessionStatus === 'restoring') return <LaunchScreen />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, orientation }}>
      {sessionStatus === 'signedOut' ? (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      ) : (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Screen name="CreateAuction" component={CreateAuctionScreen} />
          <Stack.Screen name="EditAuction" component={EditAuctionScreen} />
          <Stack.Screen name="Setup" component={SetupScreen} />
          <Stack.Screen name="ImportLots" component={ImportLotsScreen} />
          <Stack.Screen name="LiveAuction" component={LiveAuctionScreen} />
          <Stack.Screen name="ActivityLog" component={ActivityLogScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Cast" component={CastScreen} />
          <Stack.Screen
            name="CastFullScreen"
            component={CastFullScreen}
            options={{
              orientation: 'landscape',
              animation: 'fade',
              autoHideHomeIndicator: true,
              navigationBarHidden: true,
            }}
          />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </>
      )}
      <Stack.Screen name="Legal" component={LegalScreen} navigationKey={sessionStatus} />
    </Stack.Navigator>
  );
}
