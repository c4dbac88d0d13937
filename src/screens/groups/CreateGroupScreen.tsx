import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useCreateGroupMutation, type GroupInput } from '../../api/generated';
import { useToast } from '../../components/common/ToastProvider';
import { GroupForm } from '../../components/groups/GroupForm';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import type { ScreenProps } from '../../navigation/types';

export function CreateGroupScreen({ navigation }: ScreenProps<'CreateGroup'>) {
  const profile = useOwnProfile();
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
    <GroupForm
      title="Create group"
      submitLabel="Create group"
      defaultValues={{
        name: '',
        description: '',
        town: profile?.homeTown ?? null,
        activity: profile?.activities[0] ?? 'road',
        level: profile?.level ?? 2,
        requiresApproval: true,
        joinQuestion: '',
      }}
      error={error}
      saveGroup={saveGroup}
      onSaved={handleSaved}
    />
  );
}
