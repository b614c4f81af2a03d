import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { JoinScreen } from '../screens/Join/JoinScreen';
import { LaunchScreen } from '../screens/SignIn/LaunchScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus } from '../store/selectors/sessionSelectors';
import { HomeTabs } from './HomeTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const sessionStatus = useAppSelector(selectSessionStatus);
  if (sessionStatus === 'restoring') return <LaunchScreen />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {sessionStatus === 'signedOut' ? (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      ) : (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Join" component={JoinScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
