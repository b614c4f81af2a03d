import { useEffect, useState } from 'preact/hooks';
import { isCastViewExpired } from '../../domain/castView';
import type { CastView } from '../../domain/schemas/castView';
import { followCastView } from '../connection/followCastView';
import { useClockValue } from './useClockValue';

export type PageView = CastView | { status: 'loading' } | { status: 'unavailable' };

export function useCastView(): { view: PageView; isReconnecting: boolean } {
  const [view, setView] = useState<PageView>({ status: 'loading' });
  const [isReconnecting, setIsReconnecting] = useState(false);
  useEffect(() => {
    followCastView({
      onView(currentView) {
        setView(currentView);
        setIsReconnecting(false);
      },
      onDisconnected: () => setIsReconnecting(true),
      onUnavailable: () => setView({ status: 'unavailable' }),
    });
  }, []);

  // An open listener outlives the rule's expiry, until the clean-up deletes the view.
  const isExpired = useClockValue(now => 'expiresAt' in view && isCastViewExpired(view, now));
  if (isExpired || view.status === 'unavailable') {
    return { view: { status: 'unavailable' }, isReconnecting: false };
  }
  return { view, isReconnecting };
}
