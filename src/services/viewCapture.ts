import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { writeCacheFile } from './cacheFiles';
import type { LocalFile } from './shareService';

export interface ViewCapture {
  /** Saves a mounted view as a PNG. The view needs `collapsable={false}`. */
  captureView(viewRef: RefObject<View | null>, fileName: string): Promise<LocalFile>;
}

export const viewCapture: ViewCapture = {
  async captureView(viewRef, fileName) {
    // The library's own file can land in Android's external cache, which cannot be shared.
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    return { path: await writeCacheFile(fileName, base64, 'base64'), mimeType: 'image/png' };
  },
};
