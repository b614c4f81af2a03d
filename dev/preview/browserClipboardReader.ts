import type { ClipboardReader } from '../../src/services/clipboardReader';

export const browserClipboardReader: ClipboardReader = {
  readText: () => navigator.clipboard.readText(),
};
