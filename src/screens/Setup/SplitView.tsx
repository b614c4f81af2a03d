import { type ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenBody } from '../../components/Layout/Screen';
import { usePaneCount } from '../../hooks/usePaneCount';

export function useIsSplit(): boolean {
  return usePaneCount() > 1;
}

interface SplitViewProps {
  /** The list. */
  children: ReactNode;
  /** The DetailPane of the selected item. */
  detail: ReactNode;
  /** Fills a tablet's second pane while no item is selected. */
  overview: ReactNode;
}

export function SplitView({ children, detail, overview }: SplitViewProps) {
  const isSplit = useIsSplit();
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{children}</View>
      {isSplit ? (
        <View className="-ml-gutter flex-1">
          <ScreenBody>{detail ?? overview}</ScreenBody>
        </View>
      ) : (
        detail
      )}
    </View>
  );
}

/** Marks the list row whose details are shown. It is the first child of that row's CardRow. */
export function SelectionHighlight() {
  return <View className="absolute inset-1 rounded-2xl bg-action/20" />;
}
