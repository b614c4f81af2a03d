import { castSalesSchema, type CastSale, type CastView } from '../../../domain/schemas/castView';
import { imageContentSchema, type ImageContent } from '../../../domain/schemas/image';
import { idSchema } from '../../../domain/schemas/primitives';
import { getAuctionCollection, parseDocuments } from '../database';
import { getImageCollection } from '../images/imageDocuments';

const RECENT_SALE_COUNT = 5;

/** Every sale for the final squads, and only the most recent ones while the auction runs. */
export async function loadCastSales(auctionId: string, view: CastView): Promise<CastSale[]> {
  const allSales = getAuctionCollection(auctionId, 'lots')
    .where('status', '==', 'sold')
    .orderBy('closedAt', 'desc');
  const query = view.status === 'completed' ? allSales : allSales.limit(RECENT_SALE_COUNT);
  return castSalesSchema.parse((await query.get()).docs.map(lot => lot.data()));
}

export async function loadImage(auctionId: string, imageId: string): Promise<ImageContent | null> {
  if (!idSchema.safeParse(imageId).success) return null;
  const snapshot = await getImageCollection(auctionId).doc(imageId).get();
  return parseDocuments(imageContentSchema, [snapshot])[0] ?? null;
}
