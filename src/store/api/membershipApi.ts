import {
  changeTeamContract,
  joinAuctionContract,
  leaveAuctionContract,
  lookUpJoinCodeContract,
  spectateAuctionContract,
} from '../../../domain/callables/joinContracts';
import { defineCallableRequest } from './requests';
import { rootApi } from './rootApi';

export const membershipApi = rootApi.injectEndpoints({
  endpoints: build => ({
    lookUpJoinCode: build.mutation(defineCallableRequest(lookUpJoinCodeContract)),
    joinAuction: build.mutation(defineCallableRequest(joinAuctionContract)),
    spectateAuction: build.mutation(defineCallableRequest(spectateAuctionContract)),
    changeTeam: build.mutation(defineCallableRequest(changeTeamContract)),
    leaveAuction: build.mutation(defineCallableRequest(leaveAuctionContract)),
  }),
});

export const {
  useLookUpJoinCodeMutation,
  useJoinAuctionMutation,
  useSpectateAuctionMutation,
  useChangeTeamMutation,
  useLeaveAuctionMutation,
} = membershipApi;
