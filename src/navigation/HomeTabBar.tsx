import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Gavel from 'lucide-react-native/icons/gavel';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { Pressable, View } from 'react-native';
import { AppText } from '../components/Text/AppText';
import { colors } from '../theme/tokens';

const TABS = [
  { routeName: 'MyAuctions', label: 'My Auctions', Icon: Gavel },
  { routeName: 'Search', label: 'Search', Icon: Search },
  { routeName: 'Profile', label: 'Profile', Icon: UserRound },
] as const;

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-readable flex-row self-center">
        {TABS.map(({ routeName, label, Icon }) => {
          const isSelected = state.routeNames[state.index] === routeName;
          const tone = isSelected ? 'highlight' : 'textSubtle';
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="min-h-14 flex-1 items-center justify-center gap-1 pb-1 pt-2 active:opacity-70"
            >
              <Icon size={23} color={colors[tone]} />
              <AppText variant="footnote" tone={tone}>
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
