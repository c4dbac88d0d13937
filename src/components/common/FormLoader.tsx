import { useState, type ReactElement } from 'react';
import { getVisibleData, QueryView, type DetailQuery } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { DetailSkeleton } from './Skeleton';

interface FormLoaderProps<Data> {
  title: string;
  query: DetailQuery<Data> & { requestId?: string };
  notFoundTitle?: string;
  /** Starts from a cached copy at once. For data that only suggests the values of a new item. */
  isCachedDataAccepted?: boolean;
  renderForm: (data: Data) => ReactElement;
}

/**
 * Renders a form once query has been refreshed, because saving a form that started from a cached
 * copy would revert newer changes. If the refresh fails, the form starts from the cached copy.
 */
export function FormLoader<Data>({
  title,
  query,
  notFoundTitle,
  isCachedDataAccepted = false,
  renderForm,
}: FormLoaderProps<Data>) {
  const { isFetching, requestId } = query;
  // In the first render of a cached query, its refresh has not started yet.
  const [cachedRequestId] = useState(isFetching ? undefined : requestId);
  const [isReady, setIsReady] = useState(isCachedDataAccepted);
  if (!isReady && !isFetching && requestId !== cachedRequestId) {
    setIsReady(true);
  }

  const data = getVisibleData(query);
  if (isReady && data !== undefined) {
    return renderForm(data);
  }
  return (
    <Screen>
      <ScreenHeader isModal title={title} />
      <QueryView query={query} notFoundTitle={notFoundTitle}>
        {() => <DetailSkeleton />}
      </QueryView>
    </Screen>
  );
}
