import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { NotificationRouter } from '../notifications/NotificationRouter';
import { MyAuctionsScreen } from '../screens/Home/MyAuctionsScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { HomeTabBar } from './HomeTabBar';
import type { HomeTabParams } from './routes';

const Tabs = createBottomTabNavigator<HomeTabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <HomeTabBar {...props} />;
}

export function HomeTabs() {
  return (
    <>
      <NotificationRouter />
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="MyAuctions" component={MyAuctionsScreen} />
        <Tabs.Screen name="Search" component={SearchScreen} />
        <Tabs.Screen name="Profile" component={ProfileScreen} />
      </Tabs.Navigator>
    </>
  );
}
