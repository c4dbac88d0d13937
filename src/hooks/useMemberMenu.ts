import {
  useBanFromGroupMutation,
  useGrantGroupAdminMutation,
  useRemoveGroupMemberMutation,
  useRevokeGroupAdminMutation,
  type GroupMember,
} from '../api/generated';
import { useDialogs } from '../components/common/DialogProvider';
import { useRequestFeedback } from './useRequestFeedback';

/** Returns a function that opens an admin's menu for another member of the group. */
export function useMemberMenu(groupId: string): (member: GroupMember) => void {
  const { confirm, showMenu } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const [grantAdmin] = useGrantGroupAdminMutation();
  const [revokeAdmin] = useRevokeGroupAdminMutation();
  const [removeMember] = useRemoveGroupMemberMutation();
  const [banFromGroup] = useBanFromGroupMutation();

  async function confirmAdminGrant({
    id,
    displayName,
  }: GroupMember): Promise<void> {
    const isConfirmed = await confirm({
      title: `Make ${displayName} an admin?`,
      message:
        'Admins approve and remove members, plan the group’s runs, and can edit or delete the group.',
      confirmLabel: 'Make admin',
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        grantAdmin({ groupId, userId: id }),
        `${displayName} is now an admin`,
      );
    }
  }

  async function confirmAdminRevocation({
    id,
    displayName,
  }: GroupMember): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName} as admin?`,
      message:
        'They stay a member. The group runs they organise pass to another admin.',
      confirmLabel: 'Remove as admin',
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        revokeAdmin({ groupId, userId: id }),
        `${displayName} is no longer an admin`,
      );
    }
  }

  async function confirmRemoval({
    id,
    displayName,
  }: GroupMember): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message:
        'They lose their places on members-only runs and are told. They can join again like anyone else.',
      confirmLabel: 'Remove from group',
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        removeMember({ groupId, userId: id }),
        `${displayName} was removed`,
      );
    }
  }

  async function confirmBan({ id, displayName }: GroupMember): Promise<void> {
    const isConfirmed = await confirm({
      title: `Ban ${displayName}?`,
      message:
        'They lose their places on members-only runs and can’t join again until an admin lifts the ban.',
      confirmLabel: 'Ban from group',
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        banFromGroup({ groupId, userId: id }),
        `${displayName} was banned`,
      );
    }
  }

  return member =>
    showMenu(member.displayName, [
      member.isAdmin
        ? {
            label: 'Remove as admin',
            icon: 'shield-off-outline',
            onPress: () => confirmAdminRevocation(member),
          }
        : {
            label: 'Make admin',
            icon: 'shield-check-outline',
            onPress: () => confirmAdminGrant(member),
          },
      {
        label: 'Remove from group',
        icon: 'account-remove-outline',
        isDestructive: true,
        onPress: () => confirmRemoval(member),
      },
      {
        label: 'Ban from group',
        icon: 'cancel',
        isDestructive: true,
        onPress: () => confirmBan(member),
      },
    ]);
}
