import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useCreateGroupMutation, type GroupInput } from '../../api/generated';
import { useToast } from '../../components/common/ToastProvider';
import { GroupForm } from '../../components/groups/GroupForm';
import { ProfileFormLoader } from '../../components/users/ProfileFormLoader';
import type { ScreenProps } from '../../navigation/types';

const TITLE = 'Create group';

export function CreateGroupScreen({ navigation }: ScreenProps<'CreateGroup'>) {
  const showToast = useToast();
  const [createGroup, { error }] = useCreateGroupMutation();
  const [idempotencyKey] = useState(() => nanoid());

  async function saveGroup(input: GroupInput): Promise<string | undefined> {
    const groupInput = { ...input, idempotencyKey };
    return (await createGroup({ groupInput })).data?.id;
  }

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
          error={error}
          saveGroup={saveGroup}
          onSaved={handleSaved}
        />
      )}
    />
  );
}
