import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SpotlightCard } from '../../components/Layout/Card';
import { ScreenBody } from '../../components/Layout/Screen';
import { Sheet } from '../../components/Sheet/Sheet';
import { SheetHeader } from '../../components/Sheet/SheetParts';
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

interface DetailPaneProps {
  title: string;
  subtitle: string;
  /** True while another sheet is open, which on a phone replaces this one. */
  isCovered: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A card in a tablet's second pane, and a sheet on a phone. */
export function DetailPane({ isCovered, children, ...headerProps }: DetailPaneProps) {
  const isSplit = useIsSplit();
  if (!isSplit) return isCovered ? null : <Sheet {...headerProps}>{children}</Sheet>;
  return (
    <SpotlightCard className="gap-4 p-5">
      <SheetHeader {...headerProps} />
      {children}
    </SpotlightCard>
  );
}

/** The sheet that a DetailPane's action opened. On a phone, ending the action returns to the list. */
export function useDetailSheet<OpenSheet>(onCloseDetail: () => void) {
  const isSplit = useIsSplit();
  const [sheet, openSheet] = useState<OpenSheet | null>(null);
  return { sheet, openSheet, endAction: isSplit ? () => openSheet(null) : onCloseDetail };
}
