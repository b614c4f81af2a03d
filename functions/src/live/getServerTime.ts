import { getServerTimeContract } from '../../../domain/callables/auctionContracts';
import { defineCallable } from '../callable';

export const getServerTime = defineCallable(getServerTimeContract, async () => ({
  serverTime: Date.now(),
}));
