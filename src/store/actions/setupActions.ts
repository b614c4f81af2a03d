import { chunk } from 'es-toolkit';
import type { LotDetails } from '../../../domain/schemas/lot';
import { MAX_LOTS_PER_ADD_OP } from '../../../domain/schemas/op';
import type { TeamSettings } from '../../../domain/schemas/team';
import { MAX_TEAM_COUNT } from '../../../domain/limits';
import { createRefusal } from '../../../domain/result';
import { generateId } from '../ids';
import { enqueueOp, enqueueOps, type HostAction } from './enqueueOps';

/** Omitted settings take the auction's defaults. */
type NewTeam = Pick<TeamSettings, 'name'> & Partial<TeamSettings>;

export const addTeams =
  (auctionId: string, newTeams: NewTeam[]): HostAction =>
  (dispatch, _getState, services) => {
    if (newTeams.length > MAX_TEAM_COUNT) return createRefusal('team count limit');
    const teams = newTeams.map(team => ({ ...team, id: generateId(services) }));
    return dispatch(enqueueOp(auctionId, { type: 'addTeams', teams }));
  };

export const addLots =
  (auctionId: string, newLots: LotDetails[]): HostAction =>
  (dispatch, _getState, services) => {
    const lotsWithIds = newLots.map(lot => ({ ...lot, id: generateId(services) }));
    const lotChunks = chunk(lotsWithIds, MAX_LOTS_PER_ADD_OP);
    return dispatch(
      enqueueOps(
        auctionId,
        lotChunks.map(lots => ({ type: 'addLots', lots })),
      ),
    );
  };
