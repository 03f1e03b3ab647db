import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from './overlays';

/**
 * Asks before a stack screen with unsaved values is left. Returns a function that goes back without
 * asking, for use after a successful save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    navigation.goBack();
  };
}
