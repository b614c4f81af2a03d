import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';

/** Keeps the display on while the calling screen is focused. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  useFocusEffect(useCallback(() => wakeLock.acquireLock(), [wakeLock]));
}
