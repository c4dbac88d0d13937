import {
  useCreateGroupMutation,
  useUpdateGroupMutation,
  type GroupInput,
  type GroupReference,
} from '../../api/generated';
import { useToast } from '../../components/common/ToastProvider';
import { GroupForm } from '../../components/groups/GroupForm';
import { ProfileFormLoader } from '../../components/users/ProfileFormLoader';
import { useIdempotentCreation } from '../../hooks/useIdempotentCreation';
import type { ScreenProps } from '../../navigation/types';

const TITLE = 'Create group';

export function CreateGroupScreen({ navigation }: ScreenProps<'CreateGroup'>) {
  const showToast = useToast();
  const [createGroup, creation] = useCreateGroupMutation();
  const [updateGroup, update] = useUpdateGroupMutation();
  const createOnce = useIdempotentCreation<GroupInput, GroupReference>({
    create: (input, idempotencyKey) =>
      createGroup({ groupInput: { ...input, idempotencyKey } }),
    // If the retry turns approval off, it also admits whoever has asked since the first request.
    update: (group, input) =>
      updateGroup({
        groupId: group.id,
        groupUpdate: { ...input, isAdmissionConfirmed: true },
      }),
  });

  function handleSaved(groupId: string): void {
    showToast('Group created');
    navigation.replace('Group', { groupId });
  }

  return (
    <ProfileFormLoader
      title={TITLE}
      renderForm={profile => (
        <GroupForm
          title={TITLE}
          submitLabel="Create group"
          defaultValues={{
            name: '',
            description: '',
            town: profile.homeTown,
            activity: profile.activities[0],
            level: profile.level,
            requiresApproval: true,
            joinQuestion: '',
          }}
          error={creation.error ?? update.error}
          saveGroup={async input => (await createOnce(input))?.id}
          onSaved={handleSaved}
        />
      )}
    />
  );
}
