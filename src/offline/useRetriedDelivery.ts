import { useEffect } from 'react';
import { useIsOffline } from '../hooks/useIsOffline';
import { getBackoffDelayMs } from '../utils/backoff';

export type DeliveryOutcome = 'sent' | 'refused' | 'pending';

/** While online, calls sendItem(item) with backoff until its outcome is not 'pending'. */
export function useRetriedDelivery<Item>(
  item: Item | undefined,
  sendItem: (item: Item) => Promise<DeliveryOutcome>,
): void {
  const isOffline = useIsOffline();

  useEffect(() => {
    if (item === undefined || isOffline) {
      return undefined;
    }
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const attemptSend = async (failureCount: number): Promise<void> => {
      if ((await sendItem(item)) === 'pending' && !isCancelled) {
        timer = setTimeout(
          () => attemptSend(failureCount + 1),
          getBackoffDelayMs(failureCount),
        );
      }
    };
    attemptSend(0);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isOffline, item, sendItem]);
}
