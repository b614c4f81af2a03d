import Copy from 'lucide-react-native/icons/copy';
import { Pressable, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { enqueueToast } from '../../components/Feedback/toasts';
import { Card } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { usePaneCount } from '../../hooks/usePaneCount';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme/tokens';

const QR_CODE_SIZES_BY_PANE_COUNT = { 1: 140, 2: 200, 3: 240 };

export function CastAddressCard({ url }: { url: string }) {
  const qrCodeSize = QR_CODE_SIZES_BY_PANE_COUNT[usePaneCount()];
  const { share } = useServices();

  function copyUrl() {
    share.copyText(url);
    enqueueToast('success', 'Link copied');
  }

  return (
    <Card className="grow items-center justify-center gap-3 p-4">
      <View
        accessible
        role="img"
        aria-label="QR code of the link"
        className="rounded-2xl bg-text p-3.5"
      >
        <QRCode
          value={url}
          size={qrCodeSize}
          ecl="L"
          color={colors.background}
          backgroundColor={colors.text}
        />
      </View>
      <AppText variant="caption" tone="textSubtle" className="text-center">
        Opens in any browser. No sign-in needed.
      </AppText>
      <Pressable
        role="button"
        aria-label="Copy link"
        onPress={copyUrl}
        className="min-h-[52px] flex-row items-center gap-3 self-stretch rounded-input border border-border bg-background px-3.5 py-2 active:opacity-70"
      >
        <AppText variant="caption" className="min-w-0 flex-1">
          {url}
        </AppText>
        <Copy size={20} color={colors.highlight} />
      </Pressable>
    </Card>
  );
}
