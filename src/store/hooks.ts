import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Runs a selector that takes an `auctionId`. */
export function useAuctionSelector<Value>(
  selector: (state: RootState, auctionId: string) => Value,
  auctionId: string,
): Value {
  return useAppSelector(state => selector(state, auctionId));
}
