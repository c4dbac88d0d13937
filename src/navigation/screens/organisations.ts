import type { ScreenDefinitions } from '../screenDefinition';

export type OrganisationParamList = {
  Organisation: { organisationId: string };
  MyOrganisations: undefined;
};

export const organisationScreens: ScreenDefinitions<OrganisationParamList> = {};
