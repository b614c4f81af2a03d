import { writeFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import NativeShare from 'react-native-share/lib/commonjs/codegenSpec/NativeRNShare';
import { pdfRenderer } from '../../src/services/pdfRenderer';
import { shareService } from '../../src/services/shareService';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
// Only the native module is replaced, because the library's JavaScript decides what a cancel means.
jest.mock('react-native-share/lib/commonjs/codegenSpec/NativeRNShare', () => ({
  getConstants: () => ({}),
  open: jest.fn(),
}));

test('a cancelled share is not an error', async () => {
  NativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

  const sharing = shareService.shareLocalFile({
    path: '/cache/Cup.pdf',
    mimeType: 'application/pdf',
  });

  await expect(sharing).resolves.toBeUndefined();
});

test('a PDF is written to the cache directory under the requested name', async () => {
  generatePDF.mockResolvedValue({ filePath: '/cache/PDF_123.pdf', base64: 'JVBERi0=' });

  const file = await pdfRenderer.renderPdf('<p>Cup</p>', 'Cup-report.pdf');

  expect(file).toEqual({ path: '/cache/Cup-report.pdf', mimeType: 'application/pdf' });
  expect(writeFile).toHaveBeenCalledWith('/cache/Cup-report.pdf', 'JVBERi0=', 'base64');
});
