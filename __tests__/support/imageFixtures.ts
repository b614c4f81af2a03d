/** A 1 × 1 PNG in base64. */
export const PNG_DATA =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export const GIF_DATA = Buffer.from('GIF89a').toString('base64');

/** `byteCount` bytes that start as a JPEG does, in base64. */
export function buildJpegData(byteCount) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff])], byteCount).toString('base64');
}
