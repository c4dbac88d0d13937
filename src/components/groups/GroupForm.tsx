import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import type { GroupInput } from '../../api/generated';
import { LEVEL_OPTIONS } from '../../config/levels';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { FormScreen } from '../common/FormScreen';
import { FormActivityField } from '../common/FormActivityFields';
import { FormTextField } from '../common/FormTextField';
import { SwitchRow } from '../common/SwitchRow';
import { FormTownField } from '../towns/FormTownField';
import {
  groupFormSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_QUESTION_LENGTH,
  type GroupFormValues,
} from './groupFormSchema';

interface GroupFormProps {
  title: string;
  submitLabel: string;
  defaultValues: GroupFormValues;
  error: unknown;
  /** Resolves to the group's id, or to undefined if nothing was saved. */
  saveGroup: (input: GroupInput) => Promise<string | undefined>;
  onSaved: (groupId: string) => void;
}

export function GroupForm({
  defaultValues,
  saveGroup,
  onSaved,
  ...screenProps
}: GroupFormProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(groupFormSchema),
    defaultValues,
  });
  const requiresApproval = useWatch({ control, name: 'requiresApproval' });
  const markSaved = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async input => {
    const groupId = await saveGroup(input);
    if (groupId !== undefined) {
      markSaved();
      onSaved(groupId);
    }
  });

  return (
    <FormScreen
      {...screenProps}
      isModal
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="When and where you run, and who it suits"
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <FormTownField control={control} name="town" label="Town" />
      <FormActivityField control={control} name="activity" />
      <Controller
        control={control}
        name="level"
        render={({ field }) => (
          <Field
            label="Level"
            hint={LEVEL_OPTIONS[field.value - 1].description}
          >
            <ChipGroup
              options={LEVEL_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="requiresApproval"
        render={({ field }) => (
          <SwitchRow
            icon="shield-check-outline"
            title="Approve new members"
            subtitle={
              field.value
                ? 'Runners ask first, and only members see the member list.'
                : 'Anyone can join at once and see the member list.'
            }
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {requiresApproval && (
        <FormTextField
          control={control}
          name="joinQuestion"
          label="Question for new members (optional)"
          placeholder="What do you usually run?"
          multiline
          maxLength={MAX_QUESTION_LENGTH}
        />
      )}
    </FormScreen>
  );
}
