import type { Lot } from '../../../../domain/schemas/lot';

/** A sheet that outlives the open lot. A sheet about that lot belongs to its controls. */
export type LiveSheet =
  | { kind: 'menu' | 'changeTeam' | 'leave' }
  | { kind: 'pickLotToOpen' | 'pickLotToAssign' | 'addLot' | 'reoffer' | 'finish' | 'participants' }
  | { kind: 'squad'; teamId: string }
  | { kind: 'sale'; lot: Lot };

export type OpenSheet = (sheet: LiveSheet) => void;

/** Both props keep their identity, so a pane re-renders only for the state that it selects. */
export interface PaneProps {
  auctionId: string;
  onOpenSheet: OpenSheet;
}
