import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

export const MAX_IMAGE_COUNT = 1000;
/** Fits a photo that stays a PNG when it is downscaled; a JPEG needs about a tenth of it. */
export const MAX_IMAGE_BYTES = 450 * 1024;
export const MAX_IMAGE_BASE64_LENGTH = (MAX_IMAGE_BYTES / 3) * 4;

export const imageContentSchema = z.object({
  contentType: z.enum(['image/jpeg', 'image/png']),
  /** The file's bytes in base64. */
  data: z.base64().min(1).max(MAX_IMAGE_BASE64_LENGTH),
});
export type ImageContent = z.infer<typeof imageContentSchema>;

/** The lot or team that an image was uploaded for. */
export const imageOwnerSchema = z.object({ kind: z.enum(['lot', 'team']), id: idSchema });
export type ImageOwner = z.infer<typeof imageOwnerSchema>;

/** The document `auctions/{auctionId}/images/{id}`. It is immutable: a new image gets a new id. */
export const imageSchema = imageContentSchema.extend({
  id: idSchema,
  owner: imageOwnerSchema,
  createdAt: timestampSchema,
});
export type AuctionImage = z.infer<typeof imageSchema>;

export function buildImageDataUri({ contentType, data }: ImageContent): string {
  return `data:${contentType};base64,${data}`;
}
