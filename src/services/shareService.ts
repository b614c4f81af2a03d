import Clipboard from '@react-native-clipboard/clipboard';
import Share, { type ShareOptions } from 'react-native-share';
import { writeCacheFile } from './cacheFiles';

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface LocalFile {
  path: string;
  mimeType: string;
}

/** A share that the user cancels resolves like one that they complete. */
export interface ShareService {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  shareLocalFile(file: LocalFile): Promise<void>;
}

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

function shareLocalFile({ path, mimeType }: LocalFile): Promise<void> {
  return openShareSheet({ url: `file://${path}`, type: mimeType });
}

export const shareService: ShareService = {
  copyText: text => Clipboard.setString(text),
  shareText: text => openShareSheet({ message: text }),
  async shareTextFile({ fileName, mimeType, content }) {
    const path = await writeCacheFile(fileName, content, 'utf8');
    await shareLocalFile({ path, mimeType });
  },
  shareLocalFile,
};
