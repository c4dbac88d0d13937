import { Controller, type Control } from 'react-hook-form';
import type { ProfileInput } from '../../api/generated';
import { ACTIVITY_OPTIONS } from '../../config/activities';
import { MultiChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { FormTextField } from '../common/FormTextField';
import { SwitchRow } from '../common/SwitchRow';
import { TownField } from '../towns/TownField';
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
      <Controller
        control={control}
        name="homeTown"
        render={({ field, fieldState }) => (
          <TownField
            label="Home town"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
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
      <Controller
        control={control}
        name="activities"
        render={({ field, fieldState }) => (
          <Field label="Activities" error={fieldState.error?.message}>
            <MultiChipGroup
              options={ACTIVITY_OPTIONS}
              values={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="level"
        render={({ field, fieldState }) => (
          <Field label="Level" error={fieldState.error?.message}>
            <LevelPicker value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
    </>
  );
}
