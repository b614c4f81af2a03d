import type { AmountUnit } from '../../../../domain/schemas/auction';
import type { Team } from '../../../../domain/schemas/team';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { ListRow } from '../../../components/Layout/ListRow';
import { Badge } from '../../../components/Text/Badge';
import type { OpenSheet } from '../sheets/liveSheet';
import { BidRow } from './BidRow';
import { LiveLotRow } from './LiveLotRow';
import type { DetailItem } from './useDetailItems';

function OwnerRow({ team }: { team: Team }) {
  return (
    <ListRow
      title={team.ownerName ?? team.name}
      subtitle={team.name === team.ownerName ? undefined : team.name}
      leading={<TeamShield team={team} />}
      trailing={<Badge label="Joined" tone="success" />}
    />
  );
}

interface DetailRowProps {
  item: DetailItem;
  index: number;
  unit: AmountUnit;
  isBuyerShown: boolean;
  onOpenSheet: OpenSheet;
}

export function DetailRow({ item, index, ...props }: DetailRowProps) {
  switch (item.type) {
    case 'bid':
      return <BidRow bid={item.value} unit={props.unit} isNewest={index === 0} />;
    case 'lot':
      return <LiveLotRow lot={item.value} {...props} />;
    case 'owner':
      return <OwnerRow team={item.value} />;
  }
}
