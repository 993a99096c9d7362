import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** True while a back gesture, back button or close is waiting for the user's answer. */
  isAsking: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Lets the next navigation through without asking. Call it after a save. */
  allowLeave(): void;
}

/** Holds back any navigation that would remove the screen while `hasUnsavedChanges`. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    isAsking: heldAction !== null,
    confirmLeave() {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    cancelLeave: () => setHeldAction(null),
    allowLeave() {
      isLeaveAllowed.current = true;
    },
  };
}
