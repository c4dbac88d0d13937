import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../components/common/DialogProvider';

/**
 * Asks before the screen closes while hasChanges is true. Call the returned function after a
 * successful save, before navigating away.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canClose =
      isSavedRef.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you’ve entered here won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSavedRef.current = true;
  };
}
