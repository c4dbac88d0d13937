import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { getErrorCode, getErrorMessage } from '../../api/errors';
import { useUnlockRouteMutation, type RouteSummary } from '../../api/generated';
import { useToast } from '../common/ToastProvider';

interface RouteUnlock {
  /**
   * Spends an unlock if the route needs one, and resolves to whether it can be opened. It shows the
   * error itself, or the paywall, and then resolves when that closes. Call it only from a press handler.
   */
  requestAccess(route: Pick<RouteSummary, 'id' | 'access'>): Promise<boolean>;
  pendingRouteId: string | null;
}

export function useRouteUnlock(): RouteUnlock {
  const navigation = useNavigation();
  const showToast = useToast();
  const [unlockRoute] = useUnlockRouteMutation();
  const [pendingRouteId, setPendingRouteId] = useState<string | null>(null);
  // A second press can arrive before the state above has rendered.
  const isPendingRef = useRef(false);

  async function sendUnlock(routeId: string) {
    isPendingRef.current = true;
    setPendingRouteId(routeId);
    const { data: quota, error } = await unlockRoute({ routeId });
    isPendingRef.current = false;
    setPendingRouteId(null);
    const isQuotaExceeded = getErrorCode(error) === 'library_quota_exceeded';
    return { quota, error, isQuotaExceeded };
  }

  /** Resolves when the user is back on this screen. */
  function showPaywall(routeId: string): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('Paywall', { routeId });
    });
  }

  async function spendUnlock(routeId: string): Promise<boolean> {
    let result = await sendUnlock(routeId);
    if (result.isQuotaExceeded) {
      await showPaywall(routeId);
      result = await sendUnlock(routeId);
    }

    const { quota, error, isQuotaExceeded } = result;
    if (isQuotaExceeded) {
      return false;
    }
    if (!quota) {
      showToast(getErrorMessage(error), 'error');
    } else if (!quota.hasUnlimitedAccess) {
      showToast(
        `Unlocked. That’s ${quota.usedCount} of your ${quota.freeCount} free routes.`,
      );
    }
    return quota !== undefined;
  }

  return {
    pendingRouteId,
    async requestAccess({ id: routeId, access }) {
      if (isPendingRef.current) {
        return false;
      }
      if (access === 'locked') {
        return spendUnlock(routeId);
      }
      if (access === 'unlimited') {
        // The route opens either way. The unlock keeps it open after the subscription ends.
        unlockRoute({ routeId });
      }
      return true;
    },
  };
}
