import { Controller, type Control } from 'react-hook-form';
import type { ProfileInput } from '../../api/generated';
import { Field } from '../common/Field';
import { FormActivitiesField } from '../common/FormActivityFields';
import { FormTextField } from '../common/FormTextField';
import { SwitchRow } from '../common/SwitchRow';
import { FormTownField } from '../towns/FormTownField';
import { LevelPicker } from './LevelPicker';
import { MAX_DISPLAY_NAME_LENGTH, type ProfileFormValues } from './profileForm';

interface ProfileFieldsProps {
  control: Control<ProfileFormValues, unknown, ProfileInput>;
}

export function IdentityFields({ control }: ProfileFieldsProps) {
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
      />
      <FormTownField control={control} name="homeTown" label="Home town" />
      <Controller
        control={control}
        name="isDiscoverable"
        render={({ field }) => (
          <SwitchRow
            title="Let runners nearby find me"
            subtitle="They see your profile and town, never your position."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}

export function RunningFields({ control }: ProfileFieldsProps) {
  return (
    <>
      <FormActivitiesField control={control} name="activities" />
      <Controller
        control={control}
        name="level"
        render={({ field, fieldState }) => (
          <Field label="Level" error={fieldState.error?.message} isErrorAbove>
            <LevelPicker value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
    </>
  );
}
