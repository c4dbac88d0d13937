import type { ReactNode } from 'react';
import {
  useGetOrganisationQuery,
  type OrganisationDetail,
  type OrganisationManagement,
} from '../../api/generated';
import { EmptyView } from '../common/EmptyView';
import { QueryView } from '../common/QueryView';

interface ManagedOrganisationViewProps {
  organisationId: string;
  children: (
    organisation: OrganisationDetail,
    management: OrganisationManagement,
  ) => ReactNode;
}

/** Renders children while the viewer manages the organisation. */
export function ManagedOrganisationView({
  organisationId,
  children,
}: ManagedOrganisationViewProps) {
  const query = useGetOrganisationQuery({ organisationId });
  return (
    <QueryView query={query} notFoundTitle="This organisation isn’t available">
      {organisation =>
        organisation.management ? (
          children(organisation, organisation.management)
        ) : (
          <EmptyView
            icon="lock-outline"
            title="For managers only"
            message={`A manager of ${organisation.name} can add you.`}
          />
        )
      }
    </QueryView>
  );
}
