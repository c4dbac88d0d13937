import { useUnitFormat } from '../../hooks/useUnitFormat';
import type { RouteMetrics } from '../../utils/routeMetrics';
import { FigureRow } from '../common/FigureRow';

interface RouteFiguresProps {
  metrics: RouteMetrics;
}

export function RouteFigures({ metrics }: RouteFiguresProps) {
  const units = useUnitFormat();
  const toQuantity = (elevationM: number | null) =>
    elevationM === null ? { value: '–' } : units.toElevation(elevationM);
  return (
    <FigureRow
      figures={[
        { label: 'Distance', ...units.toLength(metrics.distanceM) },
        { label: 'Gain', ...toQuantity(metrics.gainM) },
        { label: 'Loss', ...toQuantity(metrics.lossM) },
      ]}
    />
  );
}
