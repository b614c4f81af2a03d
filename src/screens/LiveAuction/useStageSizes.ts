import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '../../components/Text/AppText';
import { usePaneCount } from '../../hooks/usePaneCount';

const MIN_REGULAR_HEIGHT = 740;

const STAGE_SIZES = {
  compact: {
    padding: 14,
    avatar: 56,
    amount: 52,
    ring: 80,
    resultAvatar: 76,
    resultAmount: 52,
    stamp: 34,
    teamGridRowCount: 2,
  },
  regular: {
    padding: 18,
    avatar: 68,
    amount: 62,
    ring: 94,
    resultAvatar: 120,
    resultAmount: 76,
    stamp: 48,
    teamGridRowCount: 3,
  },
  large: {
    padding: 24,
    avatar: 88,
    amount: 84,
    ring: 122,
    resultAvatar: 128,
    resultAmount: 84,
    stamp: 52,
    teamGridRowCount: 4,
  },
};

/** The sizes in points that fit the window: a short phone, a tall phone or a tablet. */
export function useStageSizes() {
  const { height, fontScale } = useWindowDimensions();
  const paneCount = usePaneCount();
  // Large text needs the room that the artwork and the team grid would take.
  const textScale = clamp(fontScale, 1, MAX_TEXT_SCALE);
  if (height < MIN_REGULAR_HEIGHT * textScale) return STAGE_SIZES.compact;
  return paneCount === 1 ? STAGE_SIZES.regular : STAGE_SIZES.large;
}
