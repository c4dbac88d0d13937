import { AddManagerScreen } from '../../screens/organisations/AddManagerScreen';
import { CreateOrganisationScreen } from '../../screens/organisations/CreateOrganisationScreen';
import { EditOrganisationScreen } from '../../screens/organisations/EditOrganisationScreen';
import { ManagersScreen } from '../../screens/organisations/ManagersScreen';
import { MyOrganisationsScreen } from '../../screens/organisations/MyOrganisationsScreen';
import { OrganisationEventsScreen } from '../../screens/organisations/OrganisationEventsScreen';
import { OrganisationScreen } from '../../screens/organisations/OrganisationScreen';
import { PromoteScreen } from '../../screens/organisations/PromoteScreen';
import { PublishingOptionsScreen } from '../../screens/organisations/PublishingOptionsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

type OrganisationParams = { organisationId: string };

export type OrganisationParamList = {
  Organisation: OrganisationParams;
  MyOrganisations: undefined;
  CreateOrganisation: undefined;
  EditOrganisation: OrganisationParams;
  OrganisationEvents: OrganisationParams;
  PublishingOptions: OrganisationParams;
  Promote: OrganisationParams;
  Managers: OrganisationParams;
  AddManager: OrganisationParams;
};

export const organisationScreens: ScreenDefinitions<OrganisationParamList> = {
  Organisation: {
    component: OrganisationScreen,
    path: 'organisations/:organisationId',
  },
  MyOrganisations: {
    component: MyOrganisationsScreen,
    path: 'me/organisations',
  },
  CreateOrganisation: { component: CreateOrganisationScreen, isModal: true },
  EditOrganisation: { component: EditOrganisationScreen, isModal: true },
  OrganisationEvents: { component: OrganisationEventsScreen },
  PublishingOptions: { component: PublishingOptionsScreen },
  Promote: { component: PromoteScreen },
  Managers: { component: ManagersScreen },
  AddManager: { component: AddManagerScreen, isModal: true },
};
