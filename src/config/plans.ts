import type { OrganisationKind, Plan } from '../api/generated';

export const PLANS: Record<Plan, { name: string; audience: string }> = {
  unlimited_library: { name: 'Unlimited library', audience: 'For runners' },
  club: { name: 'Club', audience: 'For a club’s managers' },
  coach: { name: 'Coach', audience: 'For a coach’s profile' },
  organisation: {
    name: 'Organisation',
    audience: 'For shops, organisers and associations',
  },
};

export const PLAN_BY_ORGANISATION_KIND: Record<OrganisationKind, Plan> = {
  club: 'club',
  coach: 'coach',
  shop: 'organisation',
  organiser: 'organisation',
  association: 'organisation',
};
