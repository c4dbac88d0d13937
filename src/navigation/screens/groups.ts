import type { GroupTab } from '../../components/groups/GroupTabs';
import { ChooseSuccessorScreen } from '../../screens/groups/ChooseSuccessorScreen';
import { CreateGroupScreen } from '../../screens/groups/CreateGroupScreen';
import { EditGroupScreen } from '../../screens/groups/EditGroupScreen';
import { GroupBansScreen } from '../../screens/groups/GroupBansScreen';
import { GroupScreen } from '../../screens/groups/GroupScreen';
import { MyGroupsScreen } from '../../screens/groups/MyGroupsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type GroupParamList = {
  Group: { groupId: string; tab?: GroupTab };
  MyGroups: undefined;
  CreateGroup: undefined;
  EditGroup: { groupId: string };
  GroupBans: { groupId: string };
  ChooseSuccessor: { groupId: string };
};

export const groupScreens: ScreenDefinitions<GroupParamList> = {
  Group: { component: GroupScreen, path: 'groups/:groupId' },
  MyGroups: { component: MyGroupsScreen, path: 'me/groups' },
  CreateGroup: { component: CreateGroupScreen, isModal: true },
  EditGroup: { component: EditGroupScreen, isModal: true },
  GroupBans: { component: GroupBansScreen },
  ChooseSuccessor: { component: ChooseSuccessorScreen, isModal: true },
};
