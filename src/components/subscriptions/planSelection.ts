import type {
  OrganisationReference,
  Plan,
  SubscriptionOverview,
} from '../../api/generated';
import { PLAN_BY_ORGANISATION_KIND } from '../../config/plans';
import type { StorePlan } from '../../services/billing';

export function formatPlanPrice({ formattedPrice, period }: StorePlan): string {
  return `${formattedPrice} a ${period}`;
}

function isSubscribed(
  { subscriptions }: SubscriptionOverview,
  organisationId: string,
): boolean {
  return subscriptions.some(
    ({ organisation, isActive }) =>
      isActive && organisation?.id === organisationId,
  );
}

/** Returns the managed organisations that fit plan and have no active subscription. */
export function listEligibleOrganisations(
  overview: SubscriptionOverview,
  plan: Plan,
): OrganisationReference[] {
  return overview.managedOrganisations.filter(
    ({ id, kind }) =>
      PLAN_BY_ORGANISATION_KIND[kind] === plan && !isSubscribed(overview, id),
  );
}

/** Returns the plan to preselect, or null if organisationId is already subscribed. */
export function getDefaultPlan(
  overview: SubscriptionOverview,
  organisationId: string | undefined,
): Plan | null {
  const organisation = overview.managedOrganisations.find(
    ({ id }) => id === organisationId,
  );
  if (!organisation) {
    return 'unlimited_library';
  }
  return isSubscribed(overview, organisation.id)
    ? null
    : PLAN_BY_ORGANISATION_KIND[organisation.kind];
}

/** Returns the reason that no managed organisation is eligible for plan. */
export function formatIneligibility(
  { managedOrganisations }: SubscriptionOverview,
  plan: Plan,
): string {
  const organisation = managedOrganisations.find(
    ({ kind }) => PLAN_BY_ORGANISATION_KIND[kind] === plan,
  );
  return organisation
    ? `${organisation.name} already has a subscription.`
    : 'You don’t manage an organisation of this kind yet. Create its profile first.';
}
