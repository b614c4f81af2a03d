import Clipboard from '@react-native-clipboard/clipboard';

export interface ClipboardReader {
  /** Resolves to an empty string if the clipboard holds no text or the user denies access. */
  readText(): Promise<string>;
}

export const clipboardReader: ClipboardReader = {
  readText: () => Clipboard.getString(),
};
