import { buildAuctionState, FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import { AuctionDraft } from '../../domain/AuctionDraft';
import { joinAuction } from '../../domain/membership';
import { anonymizeUser, renameUser } from '../../domain/userIdentity';
import { buildAssignOp, runBatch } from '../support/domainBuilders';

const NEHA = { id: 'neha', displayName: 'Neha Kapoor' };
const PURCHASE_OP = buildAssignOp({ teamId: 'placeholder', price: 150 });

function editState(state, applyChange) {
  const draft = new AuctionDraft(state);
  applyChange(draft);
  return draft.state;
}

/** A team auction in which NEHA owns the team `placeholder`, after the host's `ops`. */
function buildTeamAuction(ops = []) {
  const state = editState(buildAuctionState({ settings: { format: 'team' } }), draft =>
    joinAuction(draft, {
      user: NEHA,
      choice: { kind: 'placeholderTeam' },
      hostPlan: 'premium',
      newTeamId: 'placeholder',
      now: FIXTURE_TIME,
    }),
  );
  return runBatch(state, ops);
}

describe('renameUser', () => {
  const renameNeha = state => editState(state, draft => renameUser(draft, 'neha', 'Neha K'));

  test("renames the owner of a team, and keeps the team's name", () => {
    const { teams } = renameNeha(buildAuctionState({ teams: [{ owner: NEHA }, {}] }));

    expect(teams['team-1']).toMatchObject({ name: 'Harbour Hawks', ownerName: 'Neha K' });
  });

  test('renames the host', () => {
    expect(renameNeha(buildAuctionState({ host: NEHA })).auction.hostName).toBe('Neha K');
  });

  test('renames a placeholder team', () => {
    expect(renameNeha(buildTeamAuction()).teams.placeholder.name).toBe('Neha K');
  });

  test('keeps the name that the host gave a placeholder team', () => {
    const state = buildTeamAuction([
      { type: 'updateTeam', teamId: 'placeholder', changes: { name: 'Finance' } },
    ]);

    expect(renameNeha(state).teams.placeholder.name).toBe('Finance');
  });
});

describe('anonymizeUser', () => {
  const anonymizeNeha = (state, formerNames = []) =>
    editState(state, draft => anonymizeUser(draft, 'neha', formerNames));

  test('leaves no name in a placeholder team or its op summaries', () => {
    const state = buildTeamAuction([
      PURCHASE_OP,
      { type: 'correctSale', lotId: 'lot-1', round: 1, teamId: 'placeholder', price: 120 },
    ]);

    expect(JSON.stringify(anonymizeNeha(state))).not.toMatch(/neha/i);
  });

  test('leaves no name of a participant whom the host removed', () => {
    const state = buildTeamAuction([PURCHASE_OP, { type: 'removeParticipant', userId: 'neha' }]);

    expect(JSON.stringify(anonymizeNeha(state, ['Neha Kapoor']))).not.toMatch(/neha/i);
  });

  test("keeps the purchases of the user's team", () => {
    const { teams } = anonymizeNeha(buildTeamAuction([PURCHASE_OP]));

    expect(teams.placeholder).toMatchObject({ name: 'Deleted user', spent: 150, squadCount: 1 });
  });

  test('keeps an unused placeholder team in the results of a completed auction', () => {
    const { teams } = anonymizeNeha(buildTeamAuction([{ type: 'finish', previousLotId: null }]));

    expect(teams.placeholder.name).toBe('Deleted user');
  });

  test("keeps the op summaries of another team that has the user's name", () => {
    const state = buildTeamAuction([buildAssignOp({ teamId: 'team-1', price: 100 })]);

    const { opResults } = anonymizeNeha(state, ['Harbour Hawks']);

    expect(Object.values(opResults)[0].summary.teamName).toBe('Harbour Hawks');
  });
});
