import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { MyAuctionsScreen } from '../screens/Home/MyAuctionsScreen';
import { HomeTabBar } from './HomeTabBar';
import type { HomeTabParams } from './routes';

const Tabs = createBottomTabNavigator<HomeTabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <HomeTabBar {...props} />;
}

export function HomeTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="MyAuctions" component={MyAuctionsScreen} />
    </Tabs.Navigator>
  );
}
