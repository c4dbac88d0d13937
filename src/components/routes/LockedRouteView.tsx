import { useGetLibraryQuotaQuery } from '../../api/generated';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { useRouteUnlock } from './useRouteUnlock';

interface LockedRouteViewProps {
  routeId: string;
}

/** Shown for a link to a locked route, because only the user's tap may spend an unlock. */
export function LockedRouteView({ routeId }: LockedRouteViewProps) {
  const { data: quota } = useGetLibraryQuotaQuery();
  const { requestAccess, pendingRouteId } = useRouteUnlock();
  const handleOpenPress = () =>
    requestAccess({ id: routeId, access: 'locked' });
  if (quota && quota.usedCount >= quota.freeCount) {
    return (
      <EmptyView
        icon="lock-outline"
        title="This route is locked"
        message={`You’ve opened all ${quota.freeCount} free routes. Go unlimited to open the rest of the library.`}
      >
        <Button
          label="Go unlimited"
          isBusy={pendingRouteId !== null}
          onPress={handleOpenPress}
        />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon="lock-open-variant-outline"
      title="Open this library route?"
      message={
        quota
          ? `You’ve opened ${quota.usedCount}/${quota.freeCount} free routes. Once opened, a route is yours to come back to.`
          : 'It counts as one of your free routes.'
      }
    >
      <Button
        label="Open route"
        isBusy={pendingRouteId !== null}
        onPress={handleOpenPress}
      />
    </EmptyView>
  );
}
