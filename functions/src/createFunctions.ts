import { createAuction, duplicateAuction } from './auctions/createAuction';
import { deleteAuction } from './auctions/deleteAuction';
import {
  changeTeam,
  joinAuction,
  leaveAuction,
  lookUpJoinCode,
  spectateAuction,
} from './joining/joinCallables';
import { replaceJoinCode } from './joining/replaceJoinCode';
import { getServerTime } from './live/getServerTime';
import { onBidCreated, resolveStaleBids } from './live/resolvePendingBids';
import { submitOps } from './live/submitOps';

/** Every deployed function, by name. A callable's name equals the name in its contract. */
export function createFunctions() {
  return {
    changeTeam,
    createAuction,
    deleteAuction,
    duplicateAuction,
    getServerTime,
    joinAuction,
    leaveAuction,
    lookUpJoinCode,
    onBidCreated,
    replaceJoinCode,
    resolveStaleBids,
    spectateAuction,
    submitOps,
  };
}
