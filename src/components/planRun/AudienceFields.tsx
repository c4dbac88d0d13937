import { useController } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors';
import { useListAdminGroupsQuery } from '../../api/generated';
import { ChipGroup, type Option } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { TextButton } from '../common/TextButton';
import type { RunFormValues } from './formValues';

const NO_GROUP = '';

interface AudienceFieldsProps {
  isSeries: boolean;
}

/** The visibility and the host group. Only an admin of a group has a choice. */
export function AudienceFields({ isSeries }: AudienceFieldsProps) {
  const { data: groups, error, refetch } = useListAdminGroupsQuery();
  const { field: host } = useController<RunFormValues, 'groupId'>({
    name: 'groupId',
  });
  const { field: isMembersOnly } = useController<
    RunFormValues,
    'isMembersOnly'
  >({ name: 'isMembersOnly' });

  if (groups === undefined) {
    return error ? (
      <Field
        label="Who can see it"
        error={`Your groups didn’t load. ${getErrorMessage(error)}`}
      >
        <TextButton label="Try again" onPress={refetch} />
      </Field>
    ) : null;
  }
  if (groups.length === 0 && host.value === null) {
    return null;
  }

  const visibilityOptions: Option<string>[] = [
    { value: NO_GROUP, label: 'Everyone', icon: 'earth' },
    ...groups.map(({ id, name }): Option<string> => ({
      value: id,
      label: `${name} members`,
      icon: 'lock-outline',
    })),
  ];
  const hostOptions: Option<string>[] = [
    { value: NO_GROUP, label: 'Just me', icon: 'account-outline' },
    ...groups.map(({ id, name }): Option<string> => ({
      value: id,
      label: name,
      icon: 'account-group-outline',
    })),
  ];

  function handleVisibilityChange(groupId: string): void {
    isMembersOnly.onChange(groupId !== NO_GROUP);
    if (groupId !== NO_GROUP) {
      host.onChange(groupId);
    }
  }

  return (
    <>
      <Field
        label="Who can see it"
        hint={
          isSeries
            ? 'This and the host apply to every upcoming run of the series.'
            : undefined
        }
      >
        <ChipGroup
          options={visibilityOptions}
          value={isMembersOnly.value ? host.value : NO_GROUP}
          onChange={handleVisibilityChange}
        />
      </Field>
      {!isMembersOnly.value && (
        <Field label="Hosted by">
          <ChipGroup
            options={hostOptions}
            value={host.value ?? NO_GROUP}
            onChange={groupId =>
              host.onChange(groupId === NO_GROUP ? null : groupId)
            }
          />
        </Field>
      )}
    </>
  );
}
