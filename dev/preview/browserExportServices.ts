import { toPng } from 'html-to-image';
import type { PdfRenderer } from '../../src/services/pdfRenderer';
import type { ViewCapture } from '../../src/services/viewCapture';

const PHONE_PIXEL_RATIO = 3;

/** A page cannot write a PDF, so the file stays HTML, and sharing it opens the print dialog. */
export const browserPdfRenderer: PdfRenderer = {
  async renderPdf(html) {
    const mimeType = 'text/html';
    return { path: URL.createObjectURL(new Blob([html], { type: mimeType })), mimeType };
  },
};

export async function printHtmlFile(url: string): Promise<void> {
  const frame = document.createElement('iframe');
  // Unlike a blob URL, `srcdoc` resolves the font's relative URL against the preview's address.
  frame.srcdoc = await (await fetch(url)).text();
  frame.style.visibility = 'hidden';
  frame.onload = async () => {
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

export const browserViewCapture: ViewCapture = {
  async captureView({ current: element }) {
    if (!(element instanceof HTMLElement)) throw new Error('viewRef is not attached to an element');
    return { path: await toPng(element, { pixelRatio: PHONE_PIXEL_RATIO }), mimeType: 'image/png' };
  },
};
