import {
  issueCastUrlContract,
  replaceCastUrlContract,
} from '../../../domain/callables/castContracts';
import { defineCallableRequest } from './requests';
import { rootApi } from './rootApi';

const castApi = rootApi.injectEndpoints({
  endpoints: build => ({
    /** A query, because repeating it returns the same address. */
    issueCastUrl: build.query(defineCallableRequest(issueCastUrlContract)),
    replaceCastUrl: build.mutation(defineCallableRequest(replaceCastUrlContract)),
  }),
});

export const { useIssueCastUrlQuery, useReplaceCastUrlMutation } = castApi;
