import type { ShareService } from '../../src/services/shareService';
import { requestChoice } from '../fakes/DevPrompt';
import { printHtmlFile } from './browserExportServices';

function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function copyText(text: string): void {
  navigator.clipboard.writeText(text).catch(console.error);
}

/** Downloads or prints a shared file, and offers to copy shared text. */
export const browserShareService: ShareService = {
  copyText,
  async shareText(text) {
    if (await requestChoice('Share', [{ title: 'Copy', subtitle: text, value: true }]))
      copyText(text);
  },
  async shareTextFile({ fileName, mimeType, content }) {
    downloadUrl(URL.createObjectURL(new Blob([content], { type: mimeType })), fileName);
  },
  async shareLocalFile({ path, mimeType }) {
    if (mimeType === 'text/html') return printHtmlFile(path);
    downloadUrl(path, 'gavelday');
  },
};
