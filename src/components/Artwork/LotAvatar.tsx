import type { Lot } from '../../../domain/schemas/lot';
import { StoredImage } from '../Images/StoredImage';
import { Initials } from './Initials';
import { VioletTile } from './VioletTile';

interface LotAvatarProps {
  lot: Pick<Lot, 'label'> & Partial<Pick<Lot, 'auctionId' | 'imageId'>>;
  size?: number;
}

export function LotAvatar({ lot, size = 40 }: LotAvatarProps) {
  const { auctionId, imageId } = lot;
  return (
    <VioletTile size={size}>
      <Initials name={lot.label} size={size} tone="text" />
      {auctionId && imageId ? (
        <StoredImage
          auctionId={auctionId}
          imageId={imageId}
          style={{ width: size, height: size }}
        />
      ) : null}
    </VioletTile>
  );
}
