import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { warnBeforeClosing } from '@/services/page-address';

/** Holds back leaving a screen with unsaved changes. While it does, returns the two ways to answer. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  useEffect(() => (unsaved ? warnBeforeClosing() : undefined), [unsaved]);
  return held && { leave: () => navigation.dispatch(held), stay: () => setHeld(undefined) };
}
