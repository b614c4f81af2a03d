import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/Button/ActionButton';
import { AppText } from '../../components/Text/AppText';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';

/** The big screen's page in the web view. After a failure, it loads again on reconnection. */
export function CastPage({ url }: { url: string }) {
  const { Page } = useServices().webView;
  const isOnline = useAppSelector(selectIsOnline);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  useEffect(() => {
    if (isOnline) setFailedUrl(null);
  }, [isOnline]);

  if (url !== failedUrl) return <Page url={url} onFailure={() => setFailedUrl(url)} />;
  return (
    <View className="flex-1 items-center justify-center gap-3 px-gutter">
      <AppText role="alert" tone="textSubtle" className="text-center">
        Couldn't load the big screen
      </AppText>
      <ActionButton
        label="Retry"
        icon={RotateCw}
        variant="secondary"
        size="compact"
        onPress={() => setFailedUrl(null)}
      />
    </View>
  );
}
