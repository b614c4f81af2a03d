import type { GlobalOptions } from 'firebase-functions/options';
import { changeDisplayName } from './account/changeDisplayName';
import { deleteAccount } from './account/deleteAccount';
import { createAuction, duplicateAuction } from './auctions/createAuction';
import { deleteAuction } from './auctions/deleteAuction';
import type { PurchaseVerifier } from './billing/purchaseVerifier';
import { defineRefreshPurchases } from './billing/refreshPurchases';
import { defineVerifyPurchase } from './billing/verifyPurchase';
import { defineCastPage } from './cast/castPage';
import type { CastSettingsReader } from './cast/castSettings';
import { defineCastUrlCallables } from './cast/castUrlCallables';
import { expireCastViews } from './cast/expireCastViews';
import { uploadImage } from './images/uploadImage';
import {
  changeTeam,
  joinAuction,
  leaveAuction,
  lookUpJoinCode,
  spectateAuction,
} from './joining/joinCallables';
import { replaceJoinCode } from './joining/replaceJoinCode';
import { getServerTime } from './live/getServerTime';
import { defineOnBidCreated, resolveStaleBids } from './live/resolvePendingBids';
import { defineSubmitOps } from './live/submitOps';
import { issueStartNotices } from './notifications/issueStartNotices';
import { reportListing } from './search/reportListing';

interface FunctionDependencies {
  /** Warm instances of each function that a live auction waits for. */
  bidPathMinInstances?: GlobalOptions['minInstances'];
  purchaseVerifier: PurchaseVerifier;
  readCastSettings: CastSettingsReader;
}

/** Every deployed function, by name. A callable's name equals the name in its contract. */
export function createFunctions(dependencies: FunctionDependencies) {
  return {
    ...defineCastUrlCallables(dependencies.readCastSettings),
    cast: defineCastPage(dependencies.readCastSettings),
    changeDisplayName,
    changeTeam,
    createAuction,
    deleteAccount,
    deleteAuction,
    duplicateAuction,
    expireCastViews,
    getServerTime,
    issueStartNotices,
    joinAuction,
    leaveAuction,
    lookUpJoinCode,
    onBidCreated: defineOnBidCreated(dependencies.bidPathMinInstances),
    refreshPurchases: defineRefreshPurchases(dependencies.purchaseVerifier),
    replaceJoinCode,
    reportListing,
    resolveStaleBids,
    spectateAuction,
    submitOps: defineSubmitOps(dependencies.bidPathMinInstances),
    uploadImage,
    verifyPurchase: defineVerifyPurchase(dependencies.purchaseVerifier),
  };
}
