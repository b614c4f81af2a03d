import Gavel from 'lucide-react-native/icons/gavel';
import { colors } from '../../theme/tokens';
import { VioletTile } from './VioletTile';

export function BrandMark({ size }: { size: number }) {
  return (
    <VioletTile size={size}>
      <Gavel size={size * 0.56} color={colors.highlight} />
    </VioletTile>
  );
}
