import { formatAuctionAmount } from '../../domain/amountFormat';
import { sortByOrder } from '../../domain/auctionState';
import { getRemainingBudget, isSquadFull } from '../../domain/bidding';
import type { CastTeam, StartedCastView } from '../../domain/schemas/castView';
import { usePageRotation } from '../hooks/usePageRotation';
import { paginateTeams } from '../pagination';
import { getAccentStyle } from '../theme';
import { TeamShield } from './Artwork';

interface TeamBoardProps {
  view: StartedCastView;
  /** The top bidder, or the buyer of the lot on the stage. */
  highlightedTeam: CastTeam | undefined;
}

function getDensity(teamCount: number) {
  if (teamCount <= 4) return 'spacious';
  if (teamCount <= 7) return 'regular';
  return teamCount <= 10 ? 'compact' : 'two-columns';
}

function describeSquad(team: CastTeam, hasSkipped: boolean): string {
  if (hasSkipped) return 'Skipped';
  return isSquadFull(team) ? 'Full' : `${team.squadCount}/${team.maxSquad}`;
}

function TeamRow({ team, view, highlightedTeam }: TeamBoardProps & { team: CastTeam }) {
  const remainingBudget = getRemainingBudget(team);
  const remainingFraction = team.budget > 0 ? remainingBudget / team.budget : 0;
  return (
    <li class="team-row" style={getAccentStyle(team)} aria-current={team === highlightedTeam}>
      <TeamShield team={team} />
      <span class="team-name single-line" dir="auto">
        {team.name}
      </span>
      <span class="team-budget amount">{formatAuctionAmount(remainingBudget, view.unit)}</span>
      <span class="team-bar" style={{ '--fraction': remainingFraction }} />
      <span class="team-squad">{describeSquad(team, view.skippedTeamIds.includes(team.id))}</span>
    </li>
  );
}

export function TeamBoard(props: TeamBoardProps) {
  const teams = sortByOrder(props.view.teams);
  const pages = paginateTeams(teams);
  const { items, pageIndex } = usePageRotation(pages);
  return (
    <section class="team-board" aria-label="Teams" data-density={getDensity(teams.length)}>
      <header>
        <h2 class="label">Budget left</h2>
        {pages.length > 1 && (
          <span class="label">{`Page ${pageIndex + 1} of ${pages.length}`}</span>
        )}
      </header>
      <ul key={pageIndex} style={{ '--team-count': items.length }}>
        {items.map(team => (
          <TeamRow key={team.id} team={team} {...props} />
        ))}
      </ul>
    </section>
  );
}
