import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import { useWindowDimensions, View } from 'react-native';
import type { Report } from '../../../domain/report/buildReport';
import { buildFileStem } from '../../../domain/report/fileStem';
import { buildResultsCsvFile } from '../../../domain/report/resultsCsv';
import type { Auction } from '../../../domain/schemas/auction';
import { ActionButton } from '../../components/Button/ActionButton';
import { ScreenFooter } from '../../components/Layout/Screen';
import { useServerClock } from '../../hooks/useServerClock';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { loadReportImages } from './loadReportImages';
import { buildReportHtml } from './pdf/reportHtml';
import { useExport } from './useExport';

/** In a narrower window, an icon would make its label wrap. */
const MIN_WIDTH_WITH_ICONS = 375;

export function ExportButtons({ auction, report }: { auction: Auction; report: Report }) {
  const { pdf, share } = useServices();
  const dispatch = useAppDispatch();
  const getServerNow = useServerClock();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;

  const csvExport = useExport('CSV', () =>
    share.shareTextFile(buildResultsCsvFile(auction.name, report)),
  );
  const pdfExport = useExport('PDF', async () => {
    const images = await dispatch(loadReportImages(auction.id, report));
    const html = buildReportHtml({ auction, report, images, now: getServerNow() });
    const fileName = `${buildFileStem(auction.name, 'report')}.pdf`;
    await share.shareLocalFile(await pdf.renderPdf(html, fileName));
  });

  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-2.5">
        <ActionButton
          label="Export CSV"
          icon={hasIcons ? Table : undefined}
          variant="secondary"
          className="grow"
          isPending={csvExport.isPending}
          onPress={csvExport.startExport}
        />
        <ActionButton
          label="Export PDF"
          icon={hasIcons ? FileText : undefined}
          className="grow"
          isPending={pdfExport.isPending}
          onPress={pdfExport.startExport}
        />
      </View>
    </ScreenFooter>
  );
}
