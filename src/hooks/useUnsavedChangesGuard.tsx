import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../components/Sheet/ConfirmSheet';

/**
 * Asks before a screen with unsaved changes is removed. The screen renders `discardSheet`, and
 * calls `disableGuard` before it navigates away after a save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isGuardDisabled.current) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function disableGuard() {
    isGuardDisabled.current = true;
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, disableGuard };
}
