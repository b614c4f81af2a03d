import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Plan } from '../../../domain/schemas/user';
import { ActionButton } from '../../components/Button/ActionButton';
import { Banner } from '../../components/Feedback/Banner';
import { LegalLinks } from '../../components/Text/LegalLinks';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import type { PaywallTrigger } from '../../navigation/routes';
import type { TierOffer } from '../../services/storeProducts';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';
import { selectProfile } from '../../store/selectors/sessionSelectors';
import { describeShortfall, getPurchaseLabel, getRenewalTerms } from './paywallCopy';
import type { BillingFlow, BillingStatus } from './useBillingFlow';

const RETRYABLE_STATUSES: BillingStatus[] = ['failed', 'timedOut', 'unconfirmed'];

const STORE_NAMES = { appStore: 'App Store', googlePlay: 'Google Play' };

interface MainActionProps {
  offer: TierOffer;
  plan: Plan;
  flow: BillingFlow;
}

function MainAction({ offer, plan, flow }: MainActionProps) {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const manageSubscription = useManageSubscription();
  const isPurchasing = flow.pendingAction === 'purchase';

  if (isOnline && flow.status && RETRYABLE_STATUSES.includes(flow.status)) {
    return <ActionButton label="Retry" icon={RotateCw} onPress={flow.retryAction} />;
  }
  if (flow.status === 'scheduled' || flow.status === 'pending') {
    return <ActionButton label="Done" variant="secondary" onPress={navigation.goBack} />;
  }
  if (offer.tier === plan && !isPurchasing) {
    return (
      <ActionButton
        label="Manage subscription"
        icon={ExternalLink}
        variant="secondary"
        onPress={manageSubscription}
      />
    );
  }
  return (
    <ActionButton
      label={isOnline ? getPurchaseLabel(offer, plan) : 'Reconnect to subscribe'}
      icon={isOnline ? undefined : WifiOff}
      isDisabled={!isOnline}
      isPending={flow.pendingAction !== null}
      onPress={() => flow.purchaseTier(offer.tier)}
    />
  );
}

interface PurchaseControlsProps extends MainActionProps {
  trigger: PaywallTrigger;
  /** What this device's store account pays for. */
  storePlan: Plan;
}

/** The main action for the selected tier, with what to know before taking it. */
export function PurchaseControls({ offer, plan, flow, trigger, storePlan }: PurchaseControlsProps) {
  const planStore = useAppSelector(selectProfile)?.planStore;
  const isChoosing = offer.tier !== plan && !flow.status && !flow.failureReason;
  const isBilledElsewhere = plan !== 'none' && storePlan === 'none';
  const shortfall = describeShortfall(offer.tier, trigger);
  return (
    <>
      {isChoosing && shortfall && <Banner icon={Info} tone="highlight" title={shortfall} />}
      {isChoosing && isBilledElsewhere && planStore && (
        <Banner
          icon={Info}
          tone="highlight"
          title={`Another ${STORE_NAMES[planStore]} account pays for your plan.`}
          message="Change or cancel it there, or you will pay for both."
        />
      )}
      <MainAction offer={offer} plan={plan} flow={flow} />
      <LegalLinks notice={getRenewalTerms(offer, plan)} />
    </>
  );
}
