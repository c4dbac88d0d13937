import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useGetOwnProfileQuery, useGetRunQuery } from '../../api/generated';
import {
  getVisibleData,
  QueryView,
  type DetailQuery,
} from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DetailSkeleton } from '../../components/common/Skeleton';
import { RunForm } from '../../components/planRun/RunForm';
import {
  buildNewRunValues,
  buildRunValues,
} from '../../components/planRun/formValues';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import type { ScreenProps } from '../../navigation/types';

interface FormLoaderProps<Data> {
  title: string;
  query: DetailQuery<Data>;
  renderForm: (data: Data) => ReactElement;
}

/**
 * Shows the states of query until it has the data that the form starts from. It waits for a running
 * refresh, because saving a form that started from a cached copy would revert newer changes.
 */
function FormLoader<Data>({ title, query, renderForm }: FormLoaderProps<Data>) {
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
      <QueryView query={query} notFoundTitle="This run isn’t available">
        {() => <DetailSkeleton />}
      </QueryView>
    </Screen>
  );
}

export function PlanRunScreen({ route }: ScreenProps<'PlanRun'>) {
  const { groupId, routeId, editedRunId, duplicatedRunId } = route.params ?? {};
  const runId = editedRunId ?? duplicatedRunId;
  const units = useUnitFormat();
  const profileQuery = useGetOwnProfileQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const runQuery = useGetRunQuery(runId ? { runId } : skipToken);

  if (editedRunId) {
    return (
      <FormLoader
        title="Edit run"
        query={runQuery}
        renderForm={run => (
          <RunForm
            initialValues={buildRunValues(run, units)}
            editedRun={run}
            routeId={routeId}
          />
        )}
      />
    );
  }
  if (duplicatedRunId) {
    return (
      <FormLoader
        title="Plan run"
        query={runQuery}
        renderForm={run => (
          <RunForm
            initialValues={{ ...buildRunValues(run, units), date: null }}
            routeId={routeId}
          />
        )}
      />
    );
  }
  return (
    <FormLoader
      title="Plan run"
      query={profileQuery}
      renderForm={profile => (
        <RunForm
          initialValues={buildNewRunValues(profile, groupId)}
          routeId={routeId}
        />
      )}
    />
  );
}
