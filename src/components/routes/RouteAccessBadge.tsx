import type { RouteSummary } from '../../api/generated';
import { Badge } from '../common/Badge';

interface RouteAccessBadgeProps {
  route: RouteSummary;
}

/** Marks the viewer's own routes and the ones they have unlocked. */
export function RouteAccessBadge({ route }: RouteAccessBadgeProps) {
  if (route.access === 'own') {
    return route.isShared ? (
      <Badge tone="accent" icon="earth" label="Shared" />
    ) : (
      <Badge tone="neutral" icon="lock-outline" label="Private" />
    );
  }
  return route.access === 'unlocked' ? (
    <Badge tone="success" label="Unlocked" />
  ) : null;
}
