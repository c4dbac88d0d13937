import { useServices } from '../../services';
import type { PickedDocument } from '../../services/files';
import { useToast } from '../common/ToastProvider';

/** Returns a function that opens the file picker. onPick is not called if the user cancels. */
export function usePickTrackFile(
  onPick: (file: PickedDocument) => void,
): () => Promise<void> {
  const { documentPicker } = useServices();
  const showToast = useToast();
  return async () => {
    try {
      const file = await documentPicker.pickFile();
      if (file) {
        onPick(file);
      }
    } catch {
      showToast('That file couldn’t be opened. Try again.', 'error');
    }
  };
}
