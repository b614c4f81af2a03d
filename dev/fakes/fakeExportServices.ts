import type { PdfRenderer } from '../../src/services/pdfRenderer';
import type { ViewCapture } from '../../src/services/viewCapture';

export class RecordingPdfRenderer implements PdfRenderer {
  readonly htmlDocuments: string[] = [];

  async renderPdf(html: string, fileName: string) {
    this.htmlDocuments.push(html);
    return { path: fileName, mimeType: 'application/pdf' };
  }
}

export const fakeViewCapture: ViewCapture = {
  captureView: async (_viewRef, fileName) => ({ path: fileName, mimeType: 'image/png' }),
};
