import { AppState } from 'react-native';

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribeToForeground(listener: () => void): () => void;
}

export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },
};
