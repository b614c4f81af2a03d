import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/Button/ActionButton';
import { Banner } from '../../components/Feedback/Banner';
import { enqueueToast } from '../../components/Feedback/toasts';
import { ScreenBody, ScreenFooter } from '../../components/Layout/Screen';
import { usePaneCount } from '../../hooks/usePaneCount';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';
import { CastAddressCard } from './CastAddressCard';
import { CastPreview } from './CastPreview';
import { LinkSettings } from './LinkSettings';
import { MIRRORING_GUIDES, MirrorSheet } from './MirrorSheet';

function Panes({
  preview,
  address,
  settings,
}: Record<'preview' | 'address' | 'settings', ReactNode>) {
  const isWide = usePaneCount() === 3;
  return (
    <View className="flex-row gap-4">
      <View className="flex-[2] gap-3">
        {preview}
        {!isWide && address}
        {settings}
      </View>
      {isWide && <View className="flex-1">{address}</View>}
    </View>
  );
}

/** The preview and the address, with the ways to get them onto a display. */
export function CastDetails({ auctionId, url }: { auctionId: string; url: string }) {
  const navigation = useNavigation();
  const { crashReporter, routePicker, share } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [isMirrorSheetOpen, setIsMirrorSheetOpen] = useState(false);
  const mirroringGuide = MIRRORING_GUIDES[routePicker.kind];

  function shareUrl() {
    share.shareText(url).catch(error => {
      crashReporter.recordError(error, 'shareCastUrl');
      enqueueToast('error', "Couldn't share the link", { detail: 'Copy it instead.' });
    });
  }

  function openFullScreen() {
    setIsMirrorSheetOpen(false);
    navigation.navigate('CastFullScreen', { url });
  }

  return (
    <>
      <ScreenBody>
        {!isOnline && (
          <Banner
            icon={WifiOff}
            tone="highlight"
            title="You're offline."
            message="The big screen catches up with your changes when you reconnect."
          />
        )}
        <Panes
          preview={<CastPreview url={url} onFullScreen={openFullScreen} />}
          address={<CastAddressCard url={url} />}
          settings={<LinkSettings auctionId={auctionId} isOnline={isOnline} />}
        />
      </ScreenBody>
      <ScreenFooter>
        <View className="flex-row flex-wrap gap-2.5">
          <ActionButton
            label="Share link"
            icon={Share}
            variant="secondary"
            className="grow"
            onPress={shareUrl}
          />
          <ActionButton
            label={mirroringGuide.name}
            icon={mirroringGuide.icon}
            className="grow"
            onPress={() => setIsMirrorSheetOpen(true)}
          />
        </View>
      </ScreenFooter>
      {isMirrorSheetOpen && (
        <MirrorSheet onFullScreen={openFullScreen} onClose={() => setIsMirrorSheetOpen(false)} />
      )}
    </>
  );
}
