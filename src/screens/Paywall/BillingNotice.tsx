import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps } from 'react';
import { getRefusalMessage } from '../../../domain/refusals';
import { Banner } from '../../components/Feedback/Banner';
import type { BillingFlow, BillingStatus } from './useBillingFlow';

const NOTICES: Record<BillingStatus, ComponentProps<typeof Banner>> = {
  activated: {
    icon: CircleCheck,
    tone: 'success',
    title: 'Confirmed.',
    message: 'Updating your plan.',
  },
  cancelled: {
    icon: Info,
    tone: 'textSubtle',
    title: 'Cancelled.',
    message: "You haven't been charged.",
  },
  failed: {
    icon: CircleAlert,
    tone: 'danger',
    title: "The purchase didn't go through.",
    message: 'Check your connection and payment method.',
  },
  pending: {
    icon: Hourglass,
    tone: 'highlight',
    title: 'Waiting for approval.',
    message: 'Your plan starts once the payment clears.',
  },
  timedOut: {
    icon: Hourglass,
    tone: 'highlight',
    title: "The store hasn't answered.",
    message: "Retrying won't charge you twice.",
  },
  unconfirmed: {
    icon: Hourglass,
    tone: 'highlight',
    title: "We couldn't confirm your payment yet.",
    message: "Retrying won't charge you twice.",
  },
  scheduled: {
    icon: CalendarClock,
    tone: 'success',
    title: 'Change booked.',
    message: 'You keep your current plan until its period ends.',
  },
  nothingToRestore: {
    icon: Info,
    tone: 'textSubtle',
    title: 'Nothing to restore.',
    message: 'The store account on this device has no Gavelday subscription.',
  },
  alreadyRestored: { icon: CircleCheck, tone: 'success', title: 'Your plan is up to date.' },
};

/** How the latest purchase or restore ended. */
export function BillingNotice({ flow: { status, failureReason } }: { flow: BillingFlow }) {
  if (status) return <Banner {...NOTICES[status]} />;
  if (!failureReason) return null;
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title="Your plan is unchanged."
      message={`${getRefusalMessage(failureReason)}.`}
    />
  );
}
