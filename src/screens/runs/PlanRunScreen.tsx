import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import {
  useGetOrganisationQuery,
  useGetRunQuery,
  type RunDetail,
} from '../../api/generated';
import { FormLoader } from '../../components/common/FormLoader';
import { EventForm } from '../../components/planRun/EventForm';
import {
  buildEventValues,
  buildNewEventValues,
} from '../../components/planRun/eventFormValues';
import {
  buildNewRunValues,
  buildRunValues,
} from '../../components/planRun/formValues';
import { RunForm } from '../../components/planRun/RunForm';
import { ProfileFormLoader } from '../../components/users/ProfileFormLoader';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import type { ScreenProps } from '../../navigation/types';

export function PlanRunScreen({ route }: ScreenProps<'PlanRun'>) {
  const { groupId, organisationId, routeId, editedRunId, duplicatedRunId } =
    route.params ?? {};
  const runId = editedRunId ?? duplicatedRunId;
  const units = useUnitFormat();
  const runQuery = useGetRunQuery(runId ? { runId } : skipToken);
  const organisationQuery = useGetOrganisationQuery(
    organisationId ? { organisationId } : skipToken,
  );

  function renderFormFromRun(run: RunDetail): ReactElement {
    const editedRun = editedRunId ? run : undefined;
    const overrides = editedRun ? {} : { date: null };
    return run.organisation ? (
      <EventForm
        organisationId={run.organisation.id}
        initialValues={{ ...buildEventValues(run, units), ...overrides }}
        editedEvent={editedRun}
        routeId={routeId}
      />
    ) : (
      <RunForm
        initialValues={{ ...buildRunValues(run, units), ...overrides }}
        editedRun={editedRun}
        routeId={routeId}
      />
    );
  }

  if (runId) {
    return (
      <FormLoader
        title={editedRunId ? 'Edit run' : 'Plan run'}
        notFoundTitle="This run isn’t available"
        query={runQuery}
        renderForm={renderFormFromRun}
      />
    );
  }
  if (organisationId) {
    return (
      <FormLoader
        title="New race"
        query={organisationQuery}
        isCachedDataAccepted
        renderForm={organisation => (
          <EventForm
            organisationId={organisationId}
            initialValues={buildNewEventValues(organisation)}
            routeId={routeId}
          />
        )}
      />
    );
  }
  return (
    <ProfileFormLoader
      title="Plan run"
      renderForm={profile => (
        <RunForm
          initialValues={buildNewRunValues(profile, groupId)}
          routeId={routeId}
        />
      )}
    />
  );
}
