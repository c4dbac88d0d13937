import { useState, type ReactElement } from 'react';
import { getVisibleData, QueryView, type DetailQuery } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { DetailSkeleton } from './Skeleton';

interface FormLoaderProps<Data> {
  title: string;
  notFoundTitle?: string;
  query: DetailQuery<Data>;
  renderForm: (data: Data) => ReactElement;
}

/**
 * Shows the states of query until it has the data that the form starts from. It waits for a running
 * refresh, because saving a form that started from a cached copy would revert newer changes.
 */
export function FormLoader<Data>({
  title,
  notFoundTitle,
  query,
  renderForm,
}: FormLoaderProps<Data>) {
  const data = getVisibleData(query);
  const [isReady, setIsReady] = useState(false);
  if (!isReady && data !== undefined && !query.isFetching) {
    setIsReady(true);
  }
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
