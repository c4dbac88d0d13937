import { useNavigation } from '@react-navigation/native';
import {
  useDeleteGroupMutation,
  useLeaveGroupMutation,
  useRevokeGroupAdminMutation,
  useSetGroupMutedMutation,
  type GroupDetail,
} from '../api/generated';
import { useDialogs } from '../components/common/DialogProvider';
import { useOwnProfile } from './useOwnProfile';
import { useReportAction } from './useReportAction';
import { useRequestFeedback } from './useRequestFeedback';

const DELETION_CONSEQUENCES =
  'Its upcoming runs are cancelled and everyone going is told. This can’t be undone.';
const HANDOVER_CONSEQUENCE =
  'The group runs you organise pass to another admin.';

/** Returns a function that opens a member's or an admin's menu for group. */
export function useGroupMenu(group: GroupDetail): () => void {
  const navigation = useNavigation();
  const viewerId = useOwnProfile()?.id;
  const { confirm, showMenu } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const buildReportAction = useReportAction();
  const [setMuted] = useSetGroupMutedMutation();
  const [revokeAdmin] = useRevokeGroupAdminMutation();
  const [leaveGroup] = useLeaveGroupMutation();
  const [deleteGroup] = useDeleteGroupMutation();
  const groupId = group.id;
  const isAdmin = group.viewerStatus === 'admin';

  async function handleToggleMute(): Promise<void> {
    const isMuted = !group.isMuted;
    await awaitWithFeedback(
      setMuted({ groupId, muteInput: { isMuted } }),
      isMuted ? 'Group muted' : 'Group unmuted',
    );
  }

  async function handleStepDown(userId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Step down as admin?',
      message: `You stay a member. ${HANDOVER_CONSEQUENCE}`,
      confirmLabel: 'Step down',
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        revokeAdmin({ groupId, userId }),
        'You’re no longer an admin',
      );
    }
  }

  async function handleLeave(): Promise<void> {
    if (group.isLastAdmin) {
      navigation.navigate('ChooseSuccessor', { groupId });
      return;
    }
    const consequences = [
      'You lose your places on its members-only runs.',
      isAdmin && HANDOVER_CONSEQUENCE,
      group.requiresApproval && 'To come back, you’ll have to ask again.',
    ];
    const isConfirmed = await confirm({
      title: `Leave ${group.name}?`,
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: 'Leave group',
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithFeedback(leaveGroup({ groupId }), 'You left the group');
    }
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${group.name}?`,
      message: DELETION_CONSEQUENCES,
      confirmLabel: 'Delete group',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await awaitWithFeedback(deleteGroup({ groupId }), 'Group deleted'))
    ) {
      navigation.goBack();
    }
  }

  return () =>
    showMenu(group.name, [
      isAdmin && {
        label: 'Edit group',
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('EditGroup', { groupId }),
      },
      isAdmin && {
        label: 'Banned runners',
        icon: 'cancel',
        onPress: () => navigation.navigate('GroupBans', { groupId }),
      },
      {
        label: group.isMuted ? 'Unmute group' : 'Mute group',
        description: group.isMuted
          ? 'Hear about new runs again'
          : 'Stop notifications about new runs',
        icon: group.isMuted ? 'bell-outline' : 'bell-off-outline',
        onPress: handleToggleMute,
      },
      isAdmin &&
        !group.isLastAdmin &&
        viewerId !== undefined && {
          label: 'Step down as admin',
          icon: 'shield-off-outline',
          onPress: () => handleStepDown(viewerId),
        },
      !isAdmin && buildReportAction('group', groupId),
      // The only member has no successor, and deletes the group instead.
      group.memberCount > 1 && {
        label: 'Leave group',
        icon: 'logout',
        isDestructive: true,
        onPress: handleLeave,
      },
      isAdmin && {
        label: 'Delete group',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: handleDelete,
      },
    ]);
}
