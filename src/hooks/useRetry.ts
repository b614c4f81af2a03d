import { useAppDispatch } from '../store/hooks';
import { reconnectRequested } from '../store/slices/connectionSlice';

/** Returns a function that retries the connection, failed listeners and unsent ops at once. */
export function useRetry(): () => void {
  const dispatch = useAppDispatch();
  return () => dispatch(reconnectRequested());
}
