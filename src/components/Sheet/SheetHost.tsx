import { PortalProvider } from '@gorhom/portal';
import { noop } from 'es-toolkit';
import { createContext, useContext, useEffect, useReducer, type ReactNode } from 'react';
import { View } from 'react-native';

const AdjustSheetCountContext = createContext<(delta: 1 | -1) => void>(noop);

/** Hides the screens from TalkBack while the caller is mounted, as Android has no modal views. */
export function useSheetRegistration(): void {
  const adjustSheetCount = useContext(AdjustSheetCountContext);
  useEffect(() => {
    adjustSheetCount(1);
    return () => adjustSheetCount(-1);
  }, [adjustSheetCount]);
}

/**
 * Renders each open Sheet above `children`. VoiceOver ignores the native siblings of a sheet, so
 * whatever must stay reachable, such as a toast, goes outside this component.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, adjustSheetCount] = useReducer((count, delta: 1 | -1) => count + delta, 0);
  return (
    <AdjustSheetCountContext value={adjustSheetCount}>
      <View collapsable={false} className="flex-1">
        <PortalProvider>
          <View
            collapsable={false}
            importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
            className="flex-1"
          >
            {children}
          </View>
        </PortalProvider>
      </View>
    </AdjustSheetCountContext>
  );
}
