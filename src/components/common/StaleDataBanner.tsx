import { useEffect, useState } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { OfflineBanner } from './OfflineBanner';

export const SLOW_REQUEST_MS = 4000;

/** Returns whether isFetching has been true for SLOW_REQUEST_MS. */
export function useIsSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);

  return isSlow;
}

interface StaleDataBannerProps {
  query: { isFetching: boolean; error?: unknown };
  offlineMessage?: string;
}

/** Says why the query's cached data is showing: no connection, a slow call or a failed one. */
export function StaleDataBanner({
  query: { isFetching, error },
  offlineMessage,
}: StaleDataBannerProps) {
  const isOffline = useIsOffline();
  const isSlow = useIsSlow(isFetching);

  if (isOffline) {
    return <OfflineBanner message={offlineMessage} />;
  }
  if (isSlow) {
    return <OfflineBanner message="Slow connection. Showing what was saved." />;
  }
  return error !== undefined && !isFetching ? (
    <OfflineBanner message="Couldn’t refresh. Showing what was saved." />
  ) : null;
}
