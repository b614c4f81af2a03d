import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { formatInvitation, formatJoinCode } from '../../../../domain/invitation';
import type { Auction } from '../../../../domain/schemas/auction';
import { ActionButton } from '../../../components/Button/ActionButton';
import { LoadingSkeleton } from '../../../components/Feedback/LoadingSkeleton';
import { LoadFailure } from '../../../components/Feedback/StateMessage';
import { enqueueToast } from '../../../components/Feedback/toasts';
import { Card, SpotlightCard } from '../../../components/Layout/Card';
import { AppText } from '../../../components/Text/AppText';
import { SectionLabel } from '../../../components/Text/SectionLabel';
import { useRetry } from '../../../hooks/useRetry';
import { useServices } from '../../../services/ServicesContext';
import { useWatchAccessQuery } from '../../../store/api/auctionsApi';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/selectors/connectionSelectors';

function LoadedCodeCard({ auction, code }: { auction: Auction; code: string }) {
  const { share, crashReporter } = useServices();

  function copyCode() {
    share.copyText(code);
    enqueueToast('success', 'Code copied');
  }

  async function shareInvitation() {
    try {
      await share.shareText(formatInvitation(auction.name, code));
    } catch (error) {
      crashReporter.recordError(error, 'shareInvitation');
      enqueueToast('error', "Couldn't open sharing. Copy the code instead");
    }
  }

  return (
    <SpotlightCard className="items-center gap-1 px-4 py-5">
      <SectionLabel>Join code</SectionLabel>
      <AppText
        aria-label={`Join code ${Array.from(code).join(' ')}`}
        variant="displayHuge"
        tone="highlight"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatJoinCode(code)}
      </AppText>
      <AppText variant="caption" tone="textSubtle" className="text-center">
        Anyone with this code can bid or watch.
      </AppText>
      <View className="flex-row gap-2 self-stretch pt-3">
        <ActionButton
          label="Copy code"
          icon={Copy}
          variant="secondary"
          size="compact"
          className="flex-1"
          onPress={copyCode}
        />
        <ActionButton
          label="Share invite"
          icon={Share}
          size="compact"
          className="flex-1"
          onPress={shareInvitation}
        />
      </View>
    </SpotlightCard>
  );
}

export function JoinCodeCard({ auction }: { auction: Auction }) {
  const { currentData: access } = useWatchAccessQuery(auction.id);
  const isOnline = useAppSelector(selectIsOnline);
  const retryConnection = useRetry();

  if (access?.value) return <LoadedCodeCard auction={auction} code={access.value.code} />;
  if (isOnline && (!access || access.status === 'loading'))
    return <LoadingSkeleton blockHeights={[212]} />;
  return (
    <Card>
      <LoadFailure subject="the join code" isOffline={!isOnline} onRetry={retryConnection} />
    </Card>
  );
}
