import { createRefusal, type Refusal } from './result';
import { imageContentSchema, MAX_IMAGE_BASE64_LENGTH, type ImageContent } from './schemas/image';

/** The longest side of a downscaled image, in pixels. */
export const MAX_IMAGE_DIMENSION = 400;
export const IMAGE_JPEG_QUALITY = 0.8;

/** Each file type's magic number, in base64. */
const SIGNATURES = [
  { contentType: 'image/jpeg', prefix: '/9j/' },
  { contentType: 'image/png', prefix: 'iVBORw0KGgo' },
];

type ParsedImage =
  { ok: true; content: ImageContent } | Refusal<'image too large' | 'image type unsupported'>;

/** Validates a file in base64. Its bytes decide its type, whatever a picker or a client claims. */
export function parseImageData(data: string): ParsedImage {
  const signature = SIGNATURES.find(({ prefix }) => data.startsWith(prefix));
  if (!signature) return createRefusal('image type unsupported');
  if (data.length > MAX_IMAGE_BASE64_LENGTH) return createRefusal('image too large');
  const content = imageContentSchema.safeParse({ contentType: signature.contentType, data }).data;
  return content ? { ok: true, content } : createRefusal('image type unsupported');
}
