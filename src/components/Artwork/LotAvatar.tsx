import type { Lot } from '../../../domain/schemas/lot';
import { Initials } from './Initials';
import { VioletTile } from './VioletTile';

interface LotAvatarProps {
  lot: Pick<Lot, 'label'> & Partial<Pick<Lot, 'auctionId' | 'imageId'>>;
  size?: number;
}

export function LotAvatar({ lot, size = 40 }: LotAvatarProps) {
  return (
    <VioletTile size={size}>
      <Initials name={lot.label} size={size} tone="text" />
    </VioletTile>
  );
}
