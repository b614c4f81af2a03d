import { getRefusalMessage } from '../../../domain/refusals';
import { getFailureReason } from '../../store/api/requests';
import { enqueueToast } from './toasts';

/** Tells the user why a request failed. `error` is the `error` of an endpoint's result. */
export function enqueueFailureToast(error: unknown): void {
  enqueueToast('error', getRefusalMessage(getFailureReason(error)));
}
