import type { ReactElement } from 'react';
import { useGetOwnProfileQuery, type OwnProfile } from '../../api/generated';
import { FormLoader } from '../common/FormLoader';

interface ProfileFormLoaderProps {
  title: string;
  renderForm: (profile: OwnProfile) => ReactElement;
}

/** Renders a creation form once the user's profile, which supplies its default values, has loaded. */
export function ProfileFormLoader(props: ProfileFormLoaderProps) {
  const query = useGetOwnProfileQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  return <FormLoader {...props} query={query} isCachedDataAccepted />;
}
