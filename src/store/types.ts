import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { StoreServices } from '../services/services';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Value, RootState, StoreServices, UnknownAction>;

export interface StoreContext {
  dispatch: AppDispatch;
  getState(): RootState;
  services: StoreServices;
}
