import Dices from 'lucide-react-native/icons/dices';
import Flag from 'lucide-react-native/icons/flag';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { isSquadFull } from '../../../../domain/bidding';
import type { Auction } from '../../../../domain/schemas/auction';
import { FORMAT_WORDING, formatCount } from '../../../../domain/wording';
import { ActionButton } from '../../../components/Button/ActionButton';
import { useHostAction } from '../../../hooks/useHostAction';
import { openNextLot } from '../../../store/actions/liveActions';
import { useAuctionSelector } from '../../../store/hooks';
import { selectIsAwaitingClose, selectTeams } from '../../../store/selectors/auctionSelectors';
import { selectIsFresh } from '../../../store/selectors/connectionSelectors';
import type { OpenSheet } from '../sheets/liveSheet';
import { usePressLock } from '../timing/usePressLock';
import { ControlHint, PauseButton, Toolbar, ToolbarButton } from './HostButtons';

interface BetweenLotsControlsProps {
  auction: Auction;
  onOpenSheet: OpenSheet;
}

interface StepProps extends BetweenLotsControlsProps {
  isLocked: boolean;
  isAwaitingClose: boolean;
}

function NextLotControls({ auction, onOpenSheet, isLocked, isAwaitingClose }: StepProps) {
  const runHostAction = useHostAction(auction.id);
  const isFresh = useAuctionSelector(selectIsFresh, auction.id);
  const areSquadsFull = useAuctionSelector(selectTeams, auction.id).every(isSquadFull);
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const isPaused = auction.status === 'paused';
  const isDraw = auction.format === 'number';

  function getHint(): string | null {
    if (isPaused) return `Resume to open the next ${lotNoun}`;
    if (areSquadsFull) return 'Every squad is full';
    const isOpenScheduled = auction.isAutoOpenEnabled && isFresh && auction.latestLot?.closedAt;
    return isOpenScheduled ? `The next ${lotNoun} opens automatically` : null;
  }

  const hint = getHint();
  return (
    <>
      {hint !== null && <ControlHint>{hint}</ControlHint>}
      <Toolbar>
        <PauseButton auction={auction} />
        <ToolbarButton
          label="Choose"
          accessibilityLabel={`Choose a ${lotNoun}`}
          icon={List}
          isDisabled={isPaused}
          isLocked={isLocked}
          onPress={() => onOpenSheet({ kind: 'pickLotToOpen' })}
        />
        <ToolbarButton
          label={areSquadsFull ? 'Finish' : 'Assign'}
          icon={areSquadsFull ? Flag : UserRoundPlus}
          isLocked={isLocked}
          onPress={() => onOpenSheet({ kind: areSquadsFull ? 'finish' : 'pickLotToAssign' })}
        />
      </Toolbar>
      <ActionButton
        label={isDraw ? 'Draw a number' : `Next ${lotNoun}`}
        icon={isDraw ? Dices : SkipForward}
        isDisabled={isPaused}
        isPending={isAwaitingClose}
        isLocked={isLocked}
        onPress={() => runHostAction(openNextLot(auction.id))}
      />
    </>
  );
}

function FinishControls({ auction, onOpenSheet, isLocked, isAwaitingClose }: StepProps) {
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const unsoldCount = auction.lotCounts.unsold;
  return (
    <>
      <ControlHint>
        {unsoldCount > 0
          ? `That was the last one. ${formatCount(unsoldCount, lotNoun)} went unsold.`
          : `Every ${lotNoun} is sold.`}
      </ControlHint>
      <Toolbar>
        {auction.status === 'paused' && <PauseButton auction={auction} />}
        {unsoldCount > 0 && (
          <ToolbarButton
            label="Another round"
            icon={Repeat}
            onPress={() => onOpenSheet({ kind: 'reoffer' })}
          />
        )}
        <ToolbarButton
          label={`Add a ${lotNoun}`}
          icon={Plus}
          onPress={() => onOpenSheet({ kind: 'addLot' })}
        />
      </Toolbar>
      <ActionButton
        label="Finish auction"
        icon={Flag}
        isPending={isAwaitingClose}
        isLocked={isLocked}
        onPress={() => onOpenSheet({ kind: 'finish' })}
      />
    </>
  );
}

/** The main action stands where Sold stood, so it ignores the second tap of a double tap. */
export function BetweenLotsControls(props: BetweenLotsControlsProps) {
  const hasPendingLots = props.auction.lotCounts.pending > 0;
  const isLocked = usePressLock(hasPendingLots ? 'next' : 'finish');
  const isAwaitingClose = useAuctionSelector(selectIsAwaitingClose, props.auction.id);
  const StepControls = hasPendingLots ? NextLotControls : FinishControls;
  return <StepControls {...props} isLocked={isLocked} isAwaitingClose={isAwaitingClose} />;
}
