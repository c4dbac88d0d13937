import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getErrorCode, isAccessError } from '../../api/errors';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { ErrorView } from './ErrorView';
import { DetailSkeleton } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

/** The part of an RTK Query result that the view uses. */
export interface DetailQuery<Data> {
  currentData?: Data;
  error?: unknown;
  isUninitialized: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Returns the query's data, unless the server now refuses it: a cached copy must not show. */
export function getVisibleData<Data>(
  query: DetailQuery<Data>,
): Data | undefined {
  return isAccessError(query.error) ? undefined : query.currentData;
}

interface QueryViewProps<Data> {
  query: DetailQuery<Data>;
  /** The title of the 404 state, such as "This run isn’t available". */
  notFoundTitle?: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders one resource with the skeleton, not-found, error and offline states. */
export function QueryView<Data>({
  query,
  notFoundTitle = 'This isn’t available',
  skeleton = <DetailSkeleton />,
  children,
}: QueryViewProps<Data>) {
  const navigation = useNavigation();
  useRefetchOnFocus(query);
  const data = getVisibleData(query);
  const hasFailed = query.error !== undefined && !query.isFetching;

  if (data !== undefined) {
    return (
      <>
        <StaleDataBanner query={query} />
        {children(data)}
      </>
    );
  }
  if (getErrorCode(query.error) === 'not_found') {
    return (
      <EmptyView
        icon="map-marker-question-outline"
        title={notFoundTitle}
        message="It may have been removed, or it isn’t shared with you."
      >
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyView>
    );
  }
  return hasFailed ? (
    <ErrorView error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
