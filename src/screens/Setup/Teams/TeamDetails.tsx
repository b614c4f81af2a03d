import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getRemainingBudget } from '../../../../domain/bidding';
import { getRefusalMessage } from '../../../../domain/refusals';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import type { Team } from '../../../../domain/schemas/team';
import { validateTeamRemoval } from '../../../../domain/teams';
import { FORMAT_WORDING } from '../../../../domain/wording';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { LotRow } from '../../../components/Auction/LotRow';
import { ConfirmOpSheet } from '../../../components/HostTools/ConfirmOpSheet';
import { FigureRow } from '../../../components/HostTools/FigureRow';
import { ReleaseTeamSheet } from '../../../components/HostTools/ReleaseTeamSheet';
import { SaleSheet } from '../../../components/HostTools/SaleSheet';
import { TeamFormSheet } from '../../../components/HostTools/TeamFormSheet';
import { RowGroup } from '../../../components/Layout/Card';
import { ListRow } from '../../../components/Layout/ListRow';
import { useHostAction } from '../../../hooks/useHostAction';
import { enqueueOp } from '../../../store/actions/enqueueOps';
import { useAuctionSelector } from '../../../store/hooks';
import { selectLots, selectOwnTeam } from '../../../store/selectors/auctionSelectors';
import { DetailPane, useDetailSheet } from '../DetailPane';
import { describeOwner } from './TeamRow';

type TeamSheet = { kind: 'edit' | 'release' | 'remove' } | { kind: 'sale'; lot: Lot };

interface TeamDetailsProps {
  auction: Auction;
  team: Team;
  onClose(): void;
}

function RemoveTeamSheet({ auction, team, onClose }: TeamDetailsProps) {
  const ownerText = team.ownerName === null ? '' : ` ${team.ownerName} can then only watch.`;
  return (
    <ConfirmOpSheet
      auctionId={auction.id}
      op={{ type: 'removeTeam', teamId: team.id }}
      title={`Remove ${team.name}?`}
      message={`The name, budget and logo are deleted.${ownerText}`}
      confirmLabel="Remove"
      successMessage={`${team.name} removed`}
      onClose={onClose}
    />
  );
}

export function TeamDetails({ auction, team, onClose }: TeamDetailsProps) {
  const runHostAction = useHostAction(auction.id);
  const ownTeam = useAuctionSelector(selectOwnTeam, auction.id);
  const squad = useAuctionSelector(selectLots, auction.id).filter(
    lot => lot.soldToTeamId === team.id,
  );
  const { sheet, openSheet, endAction } = useDetailSheet<TeamSheet>(onClose);
  const { teamNoun } = FORMAT_WORDING[auction.format];
  const removal = validateTeamRemoval({ auction }, team);

  function takeTeam() {
    if (runHostAction(enqueueOp(auction.id, { type: 'takeTeam', teamId: team.id }))) endAction();
  }

  return (
    <>
      <DetailPane
        title={team.name}
        subtitle={describeOwner(auction, team)}
        isCovered={sheet !== null}
        onClose={onClose}
      >
        <FigureRow
          artwork={<TeamShield team={team} size={60} />}
          figures={[
            {
              label: 'Budget left',
              value: formatAuctionAmount(getRemainingBudget(team), auction.unit),
            },
            { label: 'Squad', value: `${team.squadCount} of ${team.maxSquad}` },
          ]}
        />
        <RowGroup>
          <ListRow
            icon={Pencil}
            title={`Edit ${teamNoun}`}
            subtitle="Name, budget, squad and colour"
            onPress={() => openSheet({ kind: 'edit' })}
          />
          {team.ownerUserId === null ? (
            <ListRow
              icon={Hand}
              title="Take it myself"
              subtitle={ownTeam ? `Instead of ${ownTeam.name}` : 'Bid as well as host'}
              trailing={null}
              onPress={takeTeam}
            />
          ) : (
            <ListRow
              icon={Unlink}
              title="Release from its owner"
              onPress={() => openSheet({ kind: 'release' })}
            />
          )}
          <ListRow
            icon={Trash2}
            title={`Remove ${teamNoun}`}
            subtitle={removal.ok ? undefined : getRefusalMessage(removal.reason, auction.format)}
            trailing={null}
            isDestructive
            isDisabled={!removal.ok}
            onPress={() => openSheet({ kind: 'remove' })}
          />
        </RowGroup>
        {squad.length > 0 && (
          <RowGroup>
            {squad.map(lot => (
              <LotRow
                key={lot.id}
                lot={lot}
                unit={auction.unit}
                onPress={() => openSheet({ kind: 'sale', lot })}
              />
            ))}
          </RowGroup>
        )}
      </DetailPane>
      {sheet?.kind === 'edit' && (
        <TeamFormSheet auction={auction} team={team} onClose={endAction} />
      )}
      {sheet?.kind === 'release' && <ReleaseTeamSheet team={team} onClose={endAction} />}
      {sheet?.kind === 'remove' && (
        <RemoveTeamSheet auction={auction} team={team} onClose={endAction} />
      )}
      {sheet?.kind === 'sale' && (
        <SaleSheet auction={auction} lot={sheet.lot} onClose={endAction} />
      )}
    </>
  );
}
