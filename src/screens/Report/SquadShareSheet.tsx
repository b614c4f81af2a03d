import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { View } from 'react-native';
import type { Squad } from '../../../domain/report/buildReport';
import { buildFileStem } from '../../../domain/report/fileStem';
import type { Auction } from '../../../domain/schemas/auction';
import { ActionButton } from '../../components/Button/ActionButton';
import { Sheet } from '../../components/Sheet/Sheet';
import { useServices } from '../../services/ServicesContext';
import { SquadPoster } from './SquadPoster';
import { useExport } from './useExport';

const CENTERED_CONTENT = { flexGrow: 1, justifyContent: 'center' } as const;

interface SquadShareSheetProps {
  auction: Auction;
  squad: Squad;
  onClose(): void;
}

export function SquadShareSheet({ auction, squad, onClose }: SquadShareSheetProps) {
  const { share, viewCapture } = useServices();
  const posterRef = useRef<View>(null);
  const imageExport = useExport('image', async () => {
    const fileName = `${buildFileStem(squad.team.name, 'squad')}.png`;
    await share.shareLocalFile(await viewCapture.captureView(posterRef, fileName));
  });

  return (
    <Sheet title="Share squad" isFullHeight onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={CENTERED_CONTENT}>
        <View className="w-full max-w-[420px] self-center overflow-hidden rounded-card border border-border">
          <SquadPoster ref={posterRef} auction={auction} squad={squad} />
        </View>
      </BottomSheetScrollView>
      <ActionButton
        label="Share image"
        icon={Share}
        isPending={imageExport.isPending}
        onPress={imageExport.startExport}
      />
    </Sheet>
  );
}
