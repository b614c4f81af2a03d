import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { Pressable, View } from 'react-native';
import { getActivePlan, PLAN_FEATURES } from '../../../domain/plans';
import type { User } from '../../../domain/schemas/user';
import { CardFooter } from '../../components/Layout/CardFooter';
import { SpotlightCard } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { useServerClock } from '../../hooks/useServerClock';
import { colors } from '../../theme/tokens';
import { describePlanExpiry, describePlanFeatures } from './planSummary';

export function PlanCard({ profile }: { profile: User }) {
  const navigation = useNavigation();
  const getServerNow = useServerClock();
  const plan = getActivePlan(profile, getServerNow());
  const isPaid = plan !== 'none';
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Paywall', { reason: 'browse' })}
      className="active:opacity-70"
    >
      <SpotlightCard className="gap-3 p-4">
        <View className="flex-row gap-3">
          <View className="flex-1">
            <AppText variant="label" tone="textSubtle">
              Your plan
            </AppText>
            <AppText
              variant="displayLarge"
              tone={isPaid ? 'highlight' : 'text'}
              className="uppercase"
            >
              {PLAN_FEATURES[plan].name}
            </AppText>
            <AppText>{describePlanFeatures(plan)}</AppText>
          </View>
          <Crown size={26} color={isPaid ? colors.highlight : colors.textSubtle} />
        </View>
        <CardFooter
          summary={describePlanExpiry(profile, getServerNow())}
          actionLabel={isPaid ? 'Manage plan' : 'See plans'}
        />
      </SpotlightCard>
    </Pressable>
  );
}
