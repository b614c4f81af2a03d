import { compact } from 'es-toolkit';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { formatAuctionAmount, formatInteger } from '../../../../domain/amountFormat';
import { getLotTitle } from '../../../../domain/lotText';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot, LotStatus } from '../../../../domain/schemas/lot';
import { FORMAT_WORDING } from '../../../../domain/wording';
import { LotAvatar } from '../../../components/Artwork/LotAvatar';
import { enqueueToast } from '../../../components/Feedback/toasts';
import { ConfirmOpSheet } from '../../../components/HostTools/ConfirmOpSheet';
import { FigureRow } from '../../../components/HostTools/FigureRow';
import { LotFormSheet } from '../../../components/HostTools/LotFormSheet';
import { describeLot } from '../../../components/HostTools/rowText';
import { SaleSheet } from '../../../components/HostTools/SaleSheet';
import { RowGroup } from '../../../components/Layout/Card';
import { ListRow } from '../../../components/Layout/ListRow';
import { useAuctionSelector } from '../../../store/hooks';
import { selectTeamsById } from '../../../store/selectors/auctionSelectors';
import { DetailPane, useDetailSheet } from '../DetailPane';
import { useLotOrder } from './useLotOrder';

const DELETION_BLOCKERS: Partial<Record<LotStatus, string>> = {
  open: 'Close the bidding first',
  sold: 'Undo the sale first',
};

interface LotDetailsProps {
  auction: Auction;
  lot: Lot;
  onClose(): void;
}

export function LotDetails({ auction, lot, onClose }: LotDetailsProps) {
  const teamsById = useAuctionSelector(selectTeamsById, auction.id);
  const { lots, moveLot } = useLotOrder(auction.id);
  const { sheet, openSheet, endAction } = useDetailSheet<'edit' | 'sale' | 'delete'>(onClose);
  const { lotNoun, teamNoun } = FORMAT_WORDING[auction.format];
  const index = lots.indexOf(lot);
  const title = getLotTitle(lot);
  const isMovable = auction.format !== 'number' && lot.status === 'pending';
  const deletionBlocker = DELETION_BLOCKERS[lot.status];

  function moveToEdge(edge: 'top' | 'bottom') {
    moveLot(index, edge === 'top' ? 0 : lots.length - 1);
    enqueueToast('success', `${title} moved to the ${edge}`);
    endAction();
  }

  return (
    <>
      <DetailPane
        title={title}
        subtitle={describeLot(lot, teamsById) || 'In the pool'}
        isCovered={sheet !== null}
        onClose={onClose}
      >
        <FigureRow
          artwork={<LotAvatar lot={lot} size={60} />}
          figures={compact([
            {
              label: lot.soldPrice === null ? 'Base price' : 'Price',
              value: formatAuctionAmount(lot.soldPrice ?? lot.basePrice, auction.unit),
            },
            isMovable && {
              label: 'Position',
              value: `${formatInteger(index + 1)} of ${formatInteger(lots.length)}`,
            },
          ])}
        />
        <RowGroup>
          <ListRow icon={Pencil} title={`Edit ${lotNoun}`} onPress={() => openSheet('edit')} />
          <ListRow
            icon={Handshake}
            title={lot.status === 'sold' ? 'Change or undo the sale' : `Assign to a ${teamNoun}`}
            onPress={() => openSheet('sale')}
          />
          {isMovable && index > 0 && (
            <ListRow
              icon={ArrowUpToLine}
              title="Move to top"
              trailing={null}
              onPress={() => moveToEdge('top')}
            />
          )}
          {isMovable && index < lots.length - 1 && (
            <ListRow
              icon={ArrowDownToLine}
              title="Move to bottom"
              trailing={null}
              onPress={() => moveToEdge('bottom')}
            />
          )}
          <ListRow
            icon={Trash2}
            title={`Delete ${lotNoun}`}
            subtitle={deletionBlocker}
            trailing={null}
            isDestructive
            isDisabled={deletionBlocker !== undefined}
            onPress={() => openSheet('delete')}
          />
        </RowGroup>
      </DetailPane>
      {sheet === 'edit' && <LotFormSheet auction={auction} lot={lot} onClose={endAction} />}
      {sheet === 'sale' && <SaleSheet auction={auction} lot={lot} onClose={endAction} />}
      {sheet === 'delete' && (
        <ConfirmOpSheet
          auctionId={auction.id}
          op={{ type: 'removeLots', lotIds: [lot.id] }}
          title={`Delete ${title}?`}
          message={`This ${lotNoun} leaves the auction and will not be offered.`}
          confirmLabel="Delete"
          successMessage={`${title} deleted`}
          onClose={endAction}
        />
      )}
    </>
  );
}
