import type { RouteDetail } from '../../api/generated';
import { useSaveRouteMutation } from '../../api/routeTransfers';
import type { TrackPoint } from '../../utils/routeMetrics';
import { useToast } from '../common/ToastProvider';
import type { RouteFormValues } from './routeForm';
import { RouteFormSheet } from './RouteFormSheet';

interface SaveRouteSheetProps {
  isVisible: boolean;
  points: TrackPoint[];
  onSaved: (route: RouteDetail) => void;
  onClose: () => void;
}

export function SaveRouteSheet({
  points,
  onSaved,
  ...sheetProps
}: SaveRouteSheetProps) {
  const showToast = useToast();
  const [saveRoute, { error }] = useSaveRouteMutation();

  async function handleSubmit(values: RouteFormValues): Promise<void> {
    const { data: route } = await saveRoute({ ...values, points });
    if (route) {
      showToast('Route saved');
      onSaved(route);
    }
  }

  return (
    <RouteFormSheet
      {...sheetProps}
      title="Save route"
      error={error}
      onSubmit={handleSubmit}
    />
  );
}
