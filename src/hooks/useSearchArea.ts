import type { Coordinates, RadiusKm } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import { useIsOffline } from './useIsOffline';
import { useOwnProfile } from './useOwnProfile';

export interface SearchAreaParams {
  townId?: number;
  isAroundMe: boolean;
  radiusKm: RadiusKm;
}

interface SearchArea {
  /** The query arguments of every list that searches an area. */
  params: SearchAreaParams;
  /** "Around me" or the town's name. */
  originName: string;
  /** undefined until the profile or the position has loaded. */
  origin: Coordinates | undefined;
}

/** Returns the area that Discover, Runs & Events and Routes share. */
export function useSearchArea(): SearchArea {
  const storedArea = useAppSelector(state => state.searchArea);
  const { status, position } = useAppSelector(state => state.location);
  const isOffline = useIsOffline();
  const homeTown = useOwnProfile()?.homeTown;

  // Without a position the search uses the home town. Offline, the cached "Around me" list stays.
  const hasNoPosition =
    status === 'denied' || (status === 'unavailable' && !isOffline);
  const isAroundMe = storedArea.isAroundMe && !hasNoPosition;
  const town = storedArea.town ?? homeTown;
  return {
    params: {
      townId: storedArea.town?.id,
      isAroundMe,
      radiusKm: storedArea.radiusKm,
    },
    originName: isAroundMe ? 'Around me' : (town?.name ?? 'Home town'),
    origin: isAroundMe ? (position ?? undefined) : town,
  };
}
