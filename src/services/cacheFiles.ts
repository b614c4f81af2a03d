import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';

/** Returns the file's path. On Android, the share sheet can read only from this cache directory. */
export async function writeCacheFile(
  fileName: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<string> {
  const path = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(path, content, encoding);
  return path;
}
