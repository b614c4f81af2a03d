import { useState, type ReactNode } from 'react';
import { SpotlightCard } from '../../components/Layout/Card';
import { Sheet } from '../../components/Sheet/Sheet';
import { SheetHeader } from '../../components/Sheet/SheetParts';
import { useIsSplit } from './SplitView';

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
