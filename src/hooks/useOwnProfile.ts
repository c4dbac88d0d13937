import { useGetOwnProfileQuery, type OwnProfile } from '../api/generated';

/** Returns the signed-in user's profile, or undefined until it has loaded. */
export function useOwnProfile(): OwnProfile | undefined {
  return useGetOwnProfileQuery(undefined, { refetchOnMountOrArgChange: false })
    .data;
}
