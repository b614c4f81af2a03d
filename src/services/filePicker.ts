import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Buffer } from 'buffer';
import type { ListFile } from '../../domain/import/readList';

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<ListFile | null>;
}

/** A picked URI can belong to a cloud provider, so the file is read from a temporary copy. */
async function readPickedFile(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'imported-list' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    return Buffer.from(await readFile(path, 'base64'), 'base64');
  } finally {
    await unlink(path);
  }
}

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // No type filter: Android providers report a CSV file under many different MIME types.
      const [{ uri, name, size }] = await pick();
      return { name: name ?? 'File', byteCount: size, readBytes: () => readPickedFile(uri) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
