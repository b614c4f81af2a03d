import { buildAuctionState, FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import { AuctionDraft } from '../../domain/AuctionDraft';
import { extractJoinCode, formatInvitation } from '../../domain/invitation';
import { joinAuction, leaveAuction } from '../../domain/membership';
import { runOp } from '../support/domainBuilders';

const user = { id: 'neha', displayName: 'Neha Kapoor' };
const ownedState = buildAuctionState({ teams: [{ owner: user }, {}] });

function runJoin(state, choice, fields = {}) {
  const draft = new AuctionDraft(state);
  const request = {
    user,
    choice,
    hasPlacedBid: false,
    hostPlan: 'basic',
    newTeamId: 'placeholder',
    now: FIXTURE_TIME,
  };
  return { outcome: joinAuction(draft, { ...request, ...fields }), state: draft.state };
}

function runLeave(state, request) {
  const draft = new AuctionDraft(state);
  return { outcome: leaveAuction(draft, request), state: draft.state };
}

describe('joinAuction', () => {
  test('makes the user a bidder who owns the chosen team', () => {
    const { state } = runJoin(buildAuctionState(), { kind: 'team', teamId: 'team-2' });

    expect(state.teams['team-2']).toMatchObject({ ownerUserId: 'neha', ownerName: 'Neha Kapoor' });
    expect(state.participants.neha).toMatchObject({ role: 'bidder', teamId: 'team-2' });
  });

  test('frees the old team when a bidder changes team', () => {
    const { state } = runJoin(ownedState, { kind: 'team', teamId: 'team-2' });

    expect(state.teams).toMatchObject({
      'team-1': { ownerUserId: null },
      'team-2': { ownerUserId: 'neha' },
    });
  });

  test('refuses a change of team after the first bid', () => {
    const { outcome } = runJoin(
      ownedState,
      { kind: 'team', teamId: 'team-2' },
      { hasPlacedBid: true },
    );

    expect(outcome.reason).toBe('team locked');
  });
});

describe('in a team auction', () => {
  const settings = { format: 'team', defaultBudget: 750 };

  test('a bidder gets a placeholder team with their name and the default budget', () => {
    const { state } = runJoin(buildAuctionState({ settings }), { kind: 'placeholderTeam' });

    expect(state.teams.placeholder).toMatchObject({
      name: 'Neha Kapoor',
      budget: 750,
      ownerUserId: 'neha',
    });
  });

  test("a bidder past the host's plan limit finds all teams taken", () => {
    const state = buildAuctionState({ settings, teams: Array(5).fill({}) });

    expect(runJoin(state, { kind: 'placeholderTeam' }, { hostPlan: 'basic' }).outcome.reason).toBe(
      'all teams taken',
    );
  });

  test('leaving deletes an unused placeholder team', () => {
    const joined = runJoin(buildAuctionState({ settings }), { kind: 'placeholderTeam' });

    const { state } = runLeave(joined.state, { userId: 'neha', hasPlacedBid: false });

    expect(state.teams.placeholder).toBeUndefined();
  });
});

describe('leaveAuction', () => {
  test('frees the team of a bidder who has not bid', () => {
    const { state } = runLeave(ownedState, { userId: 'neha', hasPlacedBid: false });

    expect(state.teams['team-1'].ownerUserId).toBeNull();
  });

  test('is no way to swap teams after a bid', () => {
    const left = runLeave(ownedState, { userId: 'neha', hasPlacedBid: true });

    const { state } = runJoin(
      left.state,
      { kind: 'team', teamId: 'team-2' },
      { hasPlacedBid: true },
    );

    expect(state.participants.neha.teamId).toBe('team-1');
  });

  test('is refused for the host', () => {
    expect(runLeave(ownedState, { userId: 'host', hasPlacedBid: false }).outcome.reason).toBe(
      'host cannot leave',
    );
  });
});

describe("the host's ops", () => {
  test('taking a team keeps the role of host', () => {
    const { state } = runOp(ownedState, { type: 'takeTeam', teamId: 'team-2' });

    expect(state.participants.host).toMatchObject({ role: 'host', teamId: 'team-2' });
  });

  test("taking a bidder's team is refused", () => {
    expect(runOp(ownedState, { type: 'takeTeam', teamId: 'team-1' }).outcome.reason).toBe(
      'team taken',
    );
  });

  test.each(['releaseTeam', 'removeTeam'])('%s makes the owner a spectator', type => {
    const { state } = runOp(ownedState, { type, teamId: 'team-1' });

    expect(state.participants.neha).toMatchObject({ role: 'spectator', teamId: null });
  });

  test('removing a participant frees their team', () => {
    const { state } = runOp(ownedState, { type: 'removeParticipant', userId: 'neha' });

    expect(state.participants.neha).toBeUndefined();
    expect(state.auction.claimedTeamCount).toBe(0);
  });
});

test.each([
  '48213957',
  ' 4821 3957 ',
  '4821-3957',
  '48 21 39 57',
  formatInvitation('League 2026 2027', '48213957'),
])('extractJoinCode reads the code in %j', text => {
  expect(extractJoinCode(text)).toBe('48213957');
});
