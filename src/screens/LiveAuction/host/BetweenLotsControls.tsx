import Dices from 'lucide-react-native/icons/dices';
import Flag from 'lucide-react-native/icons/flag';
import List from 'lucide-react-native/icons/list';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { Auction } from '../../../../domain/schemas/auction';
import { FORMAT_WORDING, formatCount } from '../../../../domain/wording';
import { ActionButton } from '../../../components/Button/ActionButton';
import { useHostAction } from '../../../hooks/useHostAction';
import { enqueueOp } from '../../../store/actions/enqueueOps';
import { openNextLot } from '../../../store/actions/liveActions';
import { useAuctionSelector } from '../../../store/hooks';
import { selectIsAwaitingClose } from '../../../store/selectors/auctionSelectors';
import { selectIsFresh } from '../../../store/selectors/connectionSelectors';
import { selectAreSquadsFull } from '../liveSelectors';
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
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const isPaused = auction.status === 'paused';
  const isDraw = auction.format === 'number';

  const isOpenScheduled =
    auction.isAutoOpenEnabled && isFresh && !isPaused && Boolean(auction.latestLot?.closedAt);

  /** Pauses first if the next lot would otherwise open while the host is choosing. */
  function openLotPicker() {
    if (isOpenScheduled) runHostAction(enqueueOp(auction.id, { type: 'pause' }));
    onOpenSheet({ kind: 'pickLotToOpen' });
  }

  return (
    <>
      {isOpenScheduled && <ControlHint>{`The next ${lotNoun} opens automatically`}</ControlHint>}
      <Toolbar>
        {!isPaused && <PauseButton auction={auction} />}
        <ToolbarButton
          label="Choose"
          accessibilityLabel={`Choose a ${lotNoun}`}
          icon={List}
          isLocked={isLocked}
          onPress={openLotPicker}
        />
        <ToolbarButton
          label="Assign"
          icon={UserRoundPlus}
          isLocked={isLocked}
          onPress={() => onOpenSheet({ kind: 'pickLotToAssign' })}
        />
      </Toolbar>
      {isPaused ? (
        <ActionButton
          label="Resume"
          icon={Play}
          isLocked={isLocked}
          onPress={() => runHostAction(enqueueOp(auction.id, { type: 'resume' }))}
        />
      ) : (
        <ActionButton
          label={isDraw ? 'Draw a number' : `Next ${lotNoun}`}
          icon={isDraw ? Dices : SkipForward}
          isPending={isAwaitingClose}
          isLocked={isLocked}
          onPress={() => runHostAction(openNextLot(auction.id))}
        />
      )}
    </>
  );
}

/** Why no further lot is offered. */
function describeEnd({ format, lotCounts }: Auction): string {
  const { lotNoun } = FORMAT_WORDING[format];
  if (lotCounts.pending > 0) return 'Every squad is full.';
  if (lotCounts.unsold === 0) return `Every ${lotNoun} is sold.`;
  return `That was the last one. ${formatCount(lotCounts.unsold, lotNoun)} went unsold.`;
}

function FinishControls({ auction, onOpenSheet, isLocked, isAwaitingClose }: StepProps) {
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const areSquadsFull = useAuctionSelector(selectAreSquadsFull, auction.id);
  return (
    <>
      <ControlHint>{describeEnd(auction)}</ControlHint>
      {!areSquadsFull && (
        <Toolbar>
          {auction.status === 'paused' && <PauseButton auction={auction} />}
          {auction.lotCounts.unsold > 0 && (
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
      )}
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
  const areSquadsFull = useAuctionSelector(selectAreSquadsFull, props.auction.id);
  const canOfferLot = props.auction.lotCounts.pending > 0 && !areSquadsFull;
  const isLocked = usePressLock(canOfferLot ? props.auction.status : 'finish');
  const isAwaitingClose = useAuctionSelector(selectIsAwaitingClose, props.auction.id);
  const StepControls = canOfferLot ? NextLotControls : FinishControls;
  return <StepControls {...props} isLocked={isLocked} isAwaitingClose={isAwaitingClose} />;
}
