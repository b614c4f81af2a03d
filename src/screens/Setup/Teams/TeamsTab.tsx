import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { View } from 'react-native';
import { PLAN_FEATURES } from '../../../../domain/plans';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Plan } from '../../../../domain/schemas/user';
import { FORMAT_WORDING, formatCount } from '../../../../domain/wording';
import { ActionButton } from '../../../components/Button/ActionButton';
import { StateMessage } from '../../../components/Feedback/StateMessage';
import { CardRow } from '../../../components/Layout/CardRow';
import { ScreenBody } from '../../../components/Layout/Screen';
import { AppText } from '../../../components/Text/AppText';
import { useActivePlan } from '../../../hooks/useActivePlan';
import { useAuctionSelector } from '../../../store/hooks';
import { selectTeams } from '../../../store/selectors/auctionSelectors';
import { AuctionOverview } from '../AuctionOverview';
import { SelectionHighlight, SplitView } from '../SplitView';
import { AddTeamsSheet } from './AddTeamsSheet';
import { TeamDetails } from './TeamDetails';
import { TeamRow } from './TeamRow';

interface TeamsTabProps {
  auction: Auction;
  onOpenShareTab(): void;
}

function describePlanLimit(plan: Plan | null, teamNoun: string): string {
  if (plan === null) return '';
  if (plan === 'none') return 'No active plan';
  const { name, teamLimit } = PLAN_FEATURES[plan];
  return Number.isFinite(teamLimit)
    ? `${name}: up to ${formatCount(teamLimit, teamNoun)}`
    : `${name}: no plan limit`;
}

function EmptyTeams({ auction, onAdd, onOpenShareTab }: TeamsTabProps & { onAdd(): void }) {
  if (auction.format === 'team') {
    return (
      <StateMessage
        icon={UsersRound}
        title="Bidders appear as they join"
        message="Everyone who joins to bid gets their own budget. You can also add people who will bid aloud."
      >
        <ActionButton label="Share the code" onPress={onOpenShareTab} />
        <ActionButton label="Add bidders" icon={Plus} variant="secondary" onPress={onAdd} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={Shield}
      title="Who is bidding?"
      message="Type or paste all the team names at once. Owners pick their team when they join."
    >
      <ActionButton label="Add teams" icon={Plus} onPress={onAdd} />
    </StateMessage>
  );
}

export function TeamsTab({ auction, onOpenShareTab }: TeamsTabProps) {
  const teams = useAuctionSelector(selectTeams, auction.id);
  const plan = useActivePlan();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedTeamId, setSelectedTeamId] = useState<string | null>(null);
  const selectedTeam = teams.find(team => team.id === selectedTeamId);
  const { teamNoun } = FORMAT_WORDING[auction.format];
  const startAdding = () => setIsAdding(true);

  return (
    <SplitView
      overview={<AuctionOverview auction={auction} />}
      detail={
        selectedTeam && (
          <TeamDetails
            key={selectedTeam.id}
            auction={auction}
            team={selectedTeam}
            onClose={() => setSelectedTeamId(null)}
          />
        )
      }
    >
      {teams.length === 0 ? (
        <ScreenBody>
          <EmptyTeams auction={auction} onAdd={startAdding} onOpenShareTab={onOpenShareTab} />
        </ScreenBody>
      ) : (
        <View className="flex-1 gap-3 px-gutter pt-1">
          <View className="flex-row items-center gap-3">
            <ActionButton
              label={`Add ${teamNoun}s`}
              icon={Plus}
              variant="secondary"
              size="compact"
              onPress={startAdding}
            />
            <AppText variant="caption" tone="textSubtle" className="flex-1 text-right">
              {describePlanLimit(plan, teamNoun)}
            </AppText>
          </View>
          <FlashList
            data={teams}
            keyExtractor={team => team.id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item: team, index }) => (
              <CardRow isFirst={index === 0} isLast={index === teams.length - 1}>
                {team.id === selectedTeamId && <SelectionHighlight />}
                <TeamRow auction={auction} team={team} onPress={() => setSelectedTeamId(team.id)} />
              </CardRow>
            )}
          />
        </View>
      )}
      {isAdding && <AddTeamsSheet auction={auction} onClose={() => setIsAdding(false)} />}
    </SplitView>
  );
}
