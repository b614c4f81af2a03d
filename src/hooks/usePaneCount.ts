import { useWindowDimensions } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { layout } from '../theme/tokens';

/** How many panes fit side by side. It follows the window, so split view counts as a phone. */
export function usePaneCount(): 1 | 2 | 3 {
  const { width } = useWindowDimensions();
  const { isTablet } = useServices().deviceInfo;
  if (!isTablet || width < layout.twoPaneWidth) return 1;
  return width < layout.threePaneWidth ? 2 : 3;
}
