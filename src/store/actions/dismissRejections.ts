import { chunk, partition, uniq } from 'es-toolkit';
import { MAX_OPS_PER_BATCH } from '../../../domain/schemas/op';
import type { RejectionGroup } from '../selectors/rejectionSelectors';
import { failedOpsDismissed } from '../slices/opQueueSlice';
import type { AppThunk } from '../types';
import { enqueueOp } from './enqueueOps';

/** A failed op exists only on this device. An op result is dismissed on all the host's devices. */
export const dismissRejections =
  (groups: RejectionGroup[]): AppThunk =>
  (dispatch, getState) => {
    const knownFailedIds = new Set(getState().opQueue.failedOps.map(op => op.id));
    for (const auctionId of uniq(groups.map(group => group.auctionId))) {
      const opIds = groups
        .filter(group => group.auctionId === auctionId)
        .flatMap(group => group.rejections.map(rejection => rejection.opId));
      const [failedOpIds, resultIds] = partition(opIds, opId => knownFailedIds.has(opId));
      dispatch(failedOpsDismissed(failedOpIds));
      for (const opResultIds of chunk(resultIds, MAX_OPS_PER_BATCH)) {
        dispatch(enqueueOp(auctionId, { type: 'dismissOpResults', opResultIds }));
      }
    }
  };
