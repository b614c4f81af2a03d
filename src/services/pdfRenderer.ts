import pTimeout from 'p-timeout';
import { generatePDF } from 'react-native-html-to-pdf';
import { printColors } from '../theme/printColors';
import { writeCacheFile } from './cacheFiles';
import type { LocalFile } from './shareService';

/** On iOS the library's promise never settles if its web view fails to load. */
const RENDER_TIMEOUT_MS = 60_000;
const A4_SIZE_IN_POINTS = { width: 595, height: 842 };
/** Relative font URLs resolve against this on Android, and against the app bundle on iOS. */
const ANDROID_FONT_DIRECTORY_URL = 'file:///android_asset/fonts/';

export interface PdfRenderer {
  /** Prints `html` on A4 pages without margins. */
  renderPdf(html: string, fileName: string): Promise<LocalFile>;
}

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, fileName) {
    const conversion = generatePDF({
      html,
      ...A4_SIZE_IN_POINTS,
      padding: 0,
      bgColor: printColors.paper,
      shouldPrintBackgrounds: true,
      baseURL: ANDROID_FONT_DIRECTORY_URL,
      // The library's own file has random digits in its name on Android.
      base64: true,
    });
    const { base64 } = await pTimeout(conversion, {
      milliseconds: RENDER_TIMEOUT_MS,
      message: `PDF rendering timed out after ${RENDER_TIMEOUT_MS / 1000} seconds`,
    });
    if (!base64) throw new Error('generatePDF returned no base64 content');
    return { path: await writeCacheFile(fileName, base64, 'base64'), mimeType: 'application/pdf' };
  },
};
