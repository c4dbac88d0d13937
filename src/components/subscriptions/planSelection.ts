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

/** Returns the managed organisations that fit plan and have no active subscription. */
export function listEligibleOrganisations(
  { managedOrganisations, subscriptions }: SubscriptionOverview,
  plan: Plan,
): OrganisationReference[] {
  return managedOrganisations.filter(
    ({ id, kind }) =>
      PLAN_BY_ORGANISATION_KIND[kind] === plan &&
      !subscriptions.some(
        ({ organisation, isActive }) => isActive && organisation?.id === id,
      ),
  );
}
