import { getErrorCode } from '../../api/errors';
import {
  useGetGroupQuery,
  useUpdateGroupMutation,
  type GroupInput,
} from '../../api/generated';
import { useDialogs } from '../../components/common/DialogProvider';
import { FormLoader } from '../../components/common/FormLoader';
import { useToast } from '../../components/common/ToastProvider';
import { GroupForm } from '../../components/groups/GroupForm';
import type { ScreenProps } from '../../navigation/types';

const TITLE = 'Edit group';

function isConfirmationRequired(error: unknown): boolean {
  return getErrorCode(error) === 'confirmation_required';
}

export function EditGroupScreen({
  navigation,
  route,
}: ScreenProps<'EditGroup'>) {
  const { groupId } = route.params;
  const query = useGetGroupQuery({ groupId });
  const [updateGroup, { error }] = useUpdateGroupMutation();
  const { confirm } = useDialogs();
  const showToast = useToast();

  async function saveGroup(
    input: GroupInput,
    isAdmissionConfirmed = false,
  ): Promise<string | undefined> {
    const result = await updateGroup({
      groupId,
      groupUpdate: { ...input, isAdmissionConfirmed },
    });
    if (!isConfirmationRequired(result.error)) {
      return result.error ? undefined : groupId;
    }
    const isConfirmed = await confirm({
      title: 'Admit everyone who is waiting?',
      message:
        'Without approval, everyone on the Pending list becomes a member now and sees your members-only runs.',
      confirmLabel: 'Admit and save',
    });
    return isConfirmed ? saveGroup(input, true) : undefined;
  }

  function handleSaved(): void {
    showToast('Group updated');
    navigation.goBack();
  }

  return (
    <FormLoader
      title={TITLE}
      query={query}
      notFoundTitle="This group isn’t available"
      renderForm={group => (
        <GroupForm
          title={TITLE}
          submitLabel="Save changes"
          defaultValues={{
            name: group.name,
            description: group.description,
            town: { id: group.townId, name: group.townName },
            activity: group.activity,
            level: group.level,
            requiresApproval: group.requiresApproval,
            joinQuestion: group.joinQuestion,
          }}
          error={isConfirmationRequired(error) ? undefined : error}
          saveGroup={saveGroup}
          onSaved={handleSaved}
        />
      )}
    />
  );
}
