import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';
import type { RootState, StoreContext } from './types';

/** Calls `onChange` whenever the value of `selector` changes. Returns the unsubscribe function. */
export function observeState(
  { dispatch }: StoreContext,
  selector: (state: RootState) => unknown,
  onChange: () => void,
): () => void {
  // The listener middleware answers this action with a function, which AppDispatch cannot express.
  const unsubscribe: unknown = dispatch(
    addListener.withTypes<RootState>()({
      predicate: (_action, state, previousState) => selector(state) !== selector(previousState),
      effect: onChange,
    }),
  );
  return unsubscribe as UnsubscribeListener;
}
