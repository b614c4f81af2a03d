import { clsx } from 'clsx';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import type { Tier } from '../../../domain/billing';
import { ActionButton } from '../../components/Button/ActionButton';
import { IconButton } from '../../components/Button/IconButton';
import { LoadingSkeleton } from '../../components/Feedback/LoadingSkeleton';
import { StateMessage } from '../../components/Feedback/StateMessage';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Layout/Screen';
import { useActivePlan } from '../../hooks/useActivePlan';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import { usePaneCount } from '../../hooks/usePaneCount';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetCatalogQuery } from '../../store/api/billingApi';
import { BillingNotice } from './BillingNotice';
import { CommonFeatures } from './CommonFeatures';
import { getFitLabel, getPaywallTitle, getSuggestedTier } from './paywallCopy';
import { PaywallHero } from './PaywallHero';
import { PurchaseControls } from './PurchaseControls';
import { TierCard } from './TierCard';
import { useBillingFlow } from './useBillingFlow';
import { useCloseOnPlanChange } from './useCloseOnPlanChange';

const SKELETON_HEIGHTS = [114, 114, 114];

export function PaywallScreen({
  navigation,
  route: { params: trigger },
}: RootScreenProps<'Paywall'>) {
  const plan = useActivePlan();
  const { data: catalog, isError, isFetching, refetch } = useGetCatalogQuery();
  const flow = useBillingFlow();
  const manageSubscription = useManageSubscription();
  const isWide = usePaneCount() > 1;
  const [chosenTier, setChosenTier] = useState<Tier>();
  useCloseOnPlanChange(plan);

  const offers = catalog?.offers ?? [];
  const preferredTier = chosenTier ?? getSuggestedTier(plan ?? 'none', trigger);
  const selectedOffer = offers.find(({ tier }) => tier === preferredTier) ?? offers.at(-1);
  const isReady = plan && catalog && selectedOffer;
  const hasFailed = !isReady && isError && !isFetching;

  function selectTier(tier: Tier) {
    setChosenTier(tier);
    flow.clearStatus();
  }

  return (
    <Screen isFullWidth={isWide}>
      <View className="flex-row items-center justify-between py-1.5 pl-gutter pr-1.5">
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
        <ActionButton
          label="Restore purchases"
          variant="link"
          size="compact"
          isPending={flow.pendingAction === 'restore'}
          isDisabled={flow.pendingAction === 'purchase'}
          onPress={flow.restorePurchases}
        />
      </View>
      <ScreenBody>
        <View
          className={clsx(
            'w-full max-w-[960px] grow self-center',
            isWide ? 'justify-center gap-5' : 'gap-4',
          )}
        >
          <PaywallHero title={getPaywallTitle(trigger)} isLarge={isWide} />
          {!isReady && !hasFailed && <LoadingSkeleton blockHeights={SKELETON_HEIGHTS} />}
          {hasFailed && (
            <StateMessage
              icon={Store}
              title="Couldn't load the prices"
              message="Check your connection, and that this device is signed in to its app store."
            >
              <ActionButton label="Retry" icon={RotateCw} variant="secondary" onPress={refetch} />
            </StateMessage>
          )}
          {isReady && (
            <>
              <View role="radiogroup" className={clsx('gap-2.5', isWide && 'flex-row')}>
                {offers.map(offer => (
                  <TierCard
                    key={offer.tier}
                    offer={offer}
                    fitLabel={getFitLabel(offer.tier, trigger)}
                    isCurrent={offer.tier === plan}
                    isSelected={offer === selectedOffer}
                    isDisabled={flow.pendingAction !== null}
                    isColumn={isWide}
                    onPress={() => selectTier(offer.tier)}
                  />
                ))}
              </View>
              {plan !== 'none' && selectedOffer.tier !== plan && (
                <ActionButton
                  label="Manage subscription"
                  variant="link"
                  size="compact"
                  className="-my-3 self-center"
                  onPress={manageSubscription}
                />
              )}
              <CommonFeatures isDetailed={isWide} />
            </>
          )}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <BillingNotice flow={flow} />
        {isReady && (
          <PurchaseControls
            offer={selectedOffer}
            plan={plan}
            storePlan={catalog.storePlan}
            trigger={trigger}
            flow={flow}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
