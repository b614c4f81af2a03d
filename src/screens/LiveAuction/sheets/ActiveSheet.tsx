import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import { FORMAT_WORDING } from '../../../../domain/wording';
import { LeaveAuctionSheet } from '../../../components/Auction/LeaveAuctionSheet';
import { LotFormSheet } from '../../../components/HostTools/LotFormSheet';
import { LotPickerSheet } from '../../../components/HostTools/LotPickerSheet';
import { ParticipantsSheet } from '../../../components/HostTools/ParticipantsSheet';
import { ReofferSheet } from '../../../components/HostTools/ReofferSheet';
import { SaleSheet } from '../../../components/HostTools/SaleSheet';
import { useHostAction } from '../../../hooks/useHostAction';
import { enqueueOp } from '../../../store/actions/enqueueOps';
import { openLot } from '../../../store/actions/liveActions';
import { ChangeTeamSheet } from './ChangeTeamSheet';
import { FinishSheet } from './FinishSheet';
import { LiveMenuSheet } from './LiveMenuSheet';
import type { LiveSheet, OpenSheet } from './liveSheet';
import { SquadSheet } from './SquadSheet';

interface ActiveSheetProps {
  auction: Auction;
  sheet: LiveSheet;
  onOpenSheet: OpenSheet;
  onClose(): void;
}

export function ActiveSheet({ auction, sheet, onOpenSheet, onClose }: ActiveSheetProps) {
  const runHostAction = useHostAction(auction.id);
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const commonProps = { auction, onClose };

  function openPickedLot(lot: Lot) {
    if (auction.status === 'paused') runHostAction(enqueueOp(auction.id, { type: 'resume' }));
    if (runHostAction(openLot(auction.id, lot))) onClose();
  }

  switch (sheet.kind) {
    case 'menu':
      return <LiveMenuSheet {...commonProps} onOpenSheet={onOpenSheet} />;
    case 'squad':
      return <SquadSheet {...commonProps} teamId={sheet.teamId} onOpenSheet={onOpenSheet} />;
    case 'changeTeam':
      return <ChangeTeamSheet {...commonProps} />;
    case 'leave':
      return <LeaveAuctionSheet {...commonProps} />;
    case 'pickLotToOpen':
      return (
        <LotPickerSheet
          {...commonProps}
          title={`Open a ${lotNoun}`}
          statuses={['pending']}
          onPick={openPickedLot}
        />
      );
    case 'pickLotToAssign':
      return (
        <LotPickerSheet
          {...commonProps}
          title={`Assign a ${lotNoun}`}
          statuses={['pending', 'unsold']}
          onPick={lot => onOpenSheet({ kind: 'sale', lot })}
        />
      );
    case 'sale':
      return <SaleSheet {...commonProps} lot={sheet.lot} />;
    case 'addLot':
      return <LotFormSheet {...commonProps} />;
    case 'reoffer':
      return <ReofferSheet {...commonProps} />;
    case 'finish':
      return <FinishSheet {...commonProps} />;
    case 'participants':
      return <ParticipantsSheet {...commonProps} />;
  }
}
