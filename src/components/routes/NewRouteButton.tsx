import { useDialogs } from '../common/DialogProvider';
import { FloatingButton } from '../common/FloatingButton';
import { useRouteSources } from './useRouteSources';

export function NewRouteButton() {
  const { showMenu } = useDialogs();
  const sources = useRouteSources();
  return (
    <FloatingButton
      label="New route"
      onPress={() => showMenu('New route', sources)}
    />
  );
}
