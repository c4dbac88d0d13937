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

function findOrganisationPlan(
  { managedOrganisations }: SubscriptionOverview,
  organisationId: string | undefined,
): Plan | undefined {
  const organisation = managedOrganisations.find(
    ({ id }) => id === organisationId,
  );
  return organisation && PLAN_BY_ORGANISATION_KIND[organisation.kind];
}

/** Returns the one plan that fits organisationId, or else every plan that adds something. */
export function listOfferedPlans(
  storePlans: StorePlan[],
  overview: SubscriptionOverview,
  organisationId: string | undefined,
): StorePlan[] {
  const organisationPlan = findOrganisationPlan(overview, organisationId);
  if (organisationPlan) {
    return storePlans.filter(({ plan }) => plan === organisationPlan);
  }
  return storePlans.filter(
    ({ plan }) =>
      plan !== 'unlimited_library' || !overview.quota.hasUnlimitedAccess,
  );
}

/** Returns the plan to preselect, or null if organisationId is subscribed or not in overview. */
export function getDefaultPlan(
  overview: SubscriptionOverview,
  organisationId: string | undefined,
): Plan | null {
  if (organisationId === undefined) {
    return 'unlimited_library';
  }
  return isSubscribed(overview, organisationId)
    ? null
    : (findOrganisationPlan(overview, organisationId) ?? null);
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
