import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { View } from 'react-native';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import { isRunning } from '../../../domain/auctionState';
import type { JoinPreview } from '../../../domain/callables/joinContracts';
import type { JoinChoice } from '../../../domain/membership';
import { FORMAT_WORDING, formatCount } from '../../../domain/wording';
import { TeamShield } from '../../components/Artwork/TeamShield';
import { ActionButton } from '../../components/Button/ActionButton';
import { Banner } from '../../components/Feedback/Banner';
import { OptionRow } from '../../components/Input/OptionRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { SheetList } from '../../components/Sheet/SheetList';
import { AppText } from '../../components/Text/AppText';
import { formatStartTime } from '../../components/Text/dateFormat';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { useServerClock } from '../../hooks/useServerClock';

/** With more teams, the list scrolls by itself and the buttons stay in view. */
const MAX_INLINE_TEAM_COUNT = 4;

type PreviewTeam = JoinPreview['teams'][number];

interface JoinChoiceSheetProps {
  preview: JoinPreview;
  pendingChoice: JoinChoice | undefined;
  onJoin(choice: JoinChoice): void;
  onClose(): void;
}

function describeStart(auction: JoinPreview['auction'], now: number): string {
  if (isRunning(auction)) return 'Live now';
  return auction.scheduledAt
    ? formatStartTime(auction.scheduledAt, now)
    : `Hosted by ${auction.hostName}`;
}

export function JoinChoiceSheet({ preview, pendingChoice, onJoin, onClose }: JoinChoiceSheetProps) {
  const { auction, canCreatePlaceholderTeam } = preview;
  const getServerNow = useServerClock();
  const [selectedTeamId, setSelectedTeamId] = useState<string | null>(null);

  const freeTeams = preview.teams.filter(team => !team.isTaken);
  const takenTeams = auction.format === 'team' ? [] : preview.teams.filter(team => team.isTaken);
  const teams = freeTeams.length > 0 ? [...freeTeams, ...takenTeams] : [];
  const selectedTeam = freeTeams.find(team => team.id === selectedTeamId);
  const isLongList = teams.length > MAX_INLINE_TEAM_COUNT;

  function renderTeam(team: PreviewTeam) {
    const squad = formatCount(team.maxSquad, FORMAT_WORDING[auction.format].lotNoun);
    return (
      <View key={team.id} className="pb-2">
        <OptionRow
          title={team.name}
          subtitle={
            team.isTaken
              ? 'Taken'
              : `Budget ${formatAuctionAmount(team.budget, auction.unit)} · ${squad}`
          }
          leading={<TeamShield team={team} />}
          isSelected={team === selectedTeam}
          isDisabled={team.isTaken}
          onPress={() => setSelectedTeamId(team === selectedTeam ? null : team.id)}
        />
      </View>
    );
  }

  return (
    <Sheet
      title={auction.name}
      subtitle={`${auction.sport} · ${describeStart(auction, getServerNow())}`}
      isFullHeight={isLongList}
      onClose={onClose}
    >
      {canCreatePlaceholderTeam && (
        <AppText tone="textSubtle">
          You bid under your own name, with a budget of{' '}
          {formatAuctionAmount(auction.defaultBudget, auction.unit)}.
        </AppText>
      )}
      {teams.length > 0 && <SectionLabel>Pick your team</SectionLabel>}
      {isLongList && <SheetList data={teams} renderItem={({ item }) => renderTeam(item)} />}
      {!isLongList && teams.length > 0 && <View>{teams.map(renderTeam)}</View>}
      <View className="gap-2.5">
        {freeTeams.length > 0 || canCreatePlaceholderTeam ? (
          <BidderButton
            selectedTeam={selectedTeam}
            canCreatePlaceholderTeam={canCreatePlaceholderTeam}
            isPending={pendingChoice !== undefined && pendingChoice.kind !== 'watch'}
            onJoin={onJoin}
          />
        ) : (
          <Banner
            icon={Lock}
            tone="highlight"
            title="All teams taken."
            message="You can still watch every bid."
          />
        )}
        <ActionButton
          label="Watch"
          icon={Eye}
          variant="secondary"
          isPending={pendingChoice?.kind === 'watch'}
          onPress={() => onJoin({ kind: 'watch' })}
        />
      </View>
    </Sheet>
  );
}

interface BidderButtonProps {
  selectedTeam: PreviewTeam | undefined;
  canCreatePlaceholderTeam: boolean;
  isPending: boolean;
  onJoin(choice: JoinChoice): void;
}

function BidderButton({
  selectedTeam,
  canCreatePlaceholderTeam,
  isPending,
  onJoin,
}: BidderButtonProps) {
  if (selectedTeam) {
    return (
      <ActionButton
        label={`Bid for ${selectedTeam.name}`}
        isPending={isPending}
        onPress={() => onJoin({ kind: 'team', teamId: selectedTeam.id })}
      />
    );
  }
  return (
    <ActionButton
      label={canCreatePlaceholderTeam ? 'Join as a bidder' : 'Pick a team to bid'}
      isDisabled={!canCreatePlaceholderTeam}
      isPending={isPending}
      onPress={() => onJoin({ kind: 'placeholderTeam' })}
    />
  );
}
