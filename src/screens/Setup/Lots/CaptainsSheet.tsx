import Crown from 'lucide-react-native/icons/crown';
import Shield from 'lucide-react-native/icons/shield';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { View } from 'react-native';
import { searchLots } from '../../../../domain/lotSearch';
import type { Auction } from '../../../../domain/schemas/auction';
import { LotAvatar } from '../../../components/Artwork/LotAvatar';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { ActionButton } from '../../../components/Button/ActionButton';
import { StateMessage } from '../../../components/Feedback/StateMessage';
import { SearchableSheetList } from '../../../components/HostTools/SearchableSheetList';
import { AmountField } from '../../../components/Input/AmountField';
import { SpotlightCard } from '../../../components/Layout/Card';
import { ListRow } from '../../../components/Layout/ListRow';
import { Sheet } from '../../../components/Sheet/Sheet';
import { AppText } from '../../../components/Text/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAuctionSelector } from '../../../store/hooks';
import { selectPendingLots } from '../../../store/selectors/auctionSelectors';
import { colors } from '../../../theme/tokens';
import { usePickRound } from './usePickRound';

type PickRound = ReturnType<typeof usePickRound>;

/** Before the first pick, the price of all picks. After it, the last pick and its undo. */
function RoundStatus({ auction, round }: { auction: Auction; round: PickRound }) {
  const [isPriceShown, setIsPriceShown] = useState(false);
  const previousTeam = round.teams[round.picks.length - 1];

  if (isPriceShown && !previousTeam) {
    return (
      <AmountField
        control={round.control}
        name="price"
        label={`Price of each ${round.pickNoun}`}
        unit={auction.unit}
        returnKeyType="done"
        autoFocus
      />
    );
  }
  return (
    <View className="-my-3 -mr-3 flex-row items-center">
      <AppText variant="caption" tone="textSubtle" numberOfLines={2} className="flex-1 text-left">
        {previousTeam
          ? `${previousTeam.name}: ${round.picks.at(-1)?.label ?? 'skipped'}`
          : 'Free for each team'}
      </AppText>
      {previousTeam ? (
        <ActionButton
          label="Undo"
          icon={Undo2}
          variant="link"
          size="compact"
          onPress={round.undoTurn}
        />
      ) : (
        <ActionButton
          label="Set a price"
          variant="link"
          size="compact"
          onPress={() => setIsPriceShown(true)}
        />
      )}
    </View>
  );
}

/** Assigns a captain, or in later rounds a keeper, to each team in turn with one tap each. */
export function CaptainsSheet({ auction, onClose }: { auction: Auction; onClose(): void }) {
  const pendingLots = useAuctionSelector(selectPendingLots, auction.id);
  const round = usePickRound(auction.id, onClose);
  const { currentTeam, pickNoun } = round;
  useAnnouncement(currentTeam && `Pick a ${pickNoun} for ${currentTeam.name}`);

  if (!currentTeam || pendingLots.length === 0) {
    return (
      <Sheet title={`Pick ${pickNoun}s`} onClose={onClose}>
        <StateMessage
          icon={Shield}
          title={currentTeam ? 'Every player has a team' : 'No team has room'}
          message={currentTeam ? 'Add more players first.' : 'Add teams, or raise the squad size.'}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={`Pick ${pickNoun}s`} isFullHeight onClose={onClose}>
      <SpotlightCard className="px-4 py-1">
        <ListRow
          title={currentTeam.name}
          subtitle={`Tap its ${pickNoun} · ${round.picks.length + 1} of ${round.teams.length}`}
          leading={<TeamShield team={currentTeam} size={44} />}
          trailing={
            <ActionButton
              label="Skip"
              variant="secondary"
              size="compact"
              onPress={round.skipTurn}
            />
          }
        />
      </SpotlightCard>
      <RoundStatus auction={auction} round={round} />
      <SearchableSheetList
        noun="player"
        items={pendingLots}
        searchItems={searchLots}
        renderRow={(lot, clearQuery) => (
          <ListRow
            title={lot.label}
            subtitle={lot.role ?? undefined}
            leading={<LotAvatar lot={lot} />}
            trailing={<Crown size={20} color={colors.actionText} />}
            onPress={() => {
              round.pickLot(lot, currentTeam.id);
              clearQuery();
            }}
          />
        )}
      />
    </Sheet>
  );
}
