import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import type {
  OrganisationInput,
  OrganisationKind,
  Photo,
} from '../../api/generated';
import { ORGANISATION_KINDS } from '../../config/organisationKinds';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { FormScreen } from '../common/FormScreen';
import { FormActivitiesField } from '../common/FormActivityFields';
import { FormTextField } from '../common/FormTextField';
import { FormUrlField } from '../common/FormUrlField';
import { PhotoField } from '../media/PhotoField';
import { FormTownField } from '../towns/FormTownField';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  organisationFormSchema,
  type OrganisationFormValues,
} from './organisationSchema';
import { PositionField } from './PositionField';

const KIND_OPTIONS = (
  Object.keys(ORGANISATION_KINDS) as OrganisationKind[]
).map(value => ({ value, ...ORGANISATION_KINDS[value] }));
const ASSOCIATION_HINT =
  'A registered association can be verified and then publishes races free of charge.';

interface OrganisationFormProps {
  title: string;
  submitLabel: string;
  defaultValues: OrganisationFormValues;
  logo?: Photo | null;
  error: unknown;
  /** Resolves to the organisation's id, or to undefined if nothing was saved. */
  saveOrganisation: (input: OrganisationInput) => Promise<string | undefined>;
  onSaved: (organisationId: string) => void;
}

export function OrganisationForm({
  defaultValues,
  logo,
  error,
  saveOrganisation,
  onSaved,
  ...screenProps
}: OrganisationFormProps) {
  const { control, handleSubmit, formState, watch } = useForm({
    resolver: zodResolver(organisationFormSchema),
    defaultValues,
    shouldFocusError: false,
  });
  const uploads = usePhotoUploads(logo ? [logo] : []);
  const markSaved = useDiscardGuard(formState.isDirty || uploads.isChanged);
  const town = watch('town');

  const submitForm = handleSubmit(async input => {
    const logoId = uploads.photoIds[0] ?? null;
    const organisationId = await saveOrganisation({ ...input, logoId });
    if (organisationId !== undefined) {
      markSaved();
      onSaved(organisationId);
    }
  });

  return (
    <FormScreen
      {...screenProps}
      isModal
      isSubmitting={formState.isSubmitting}
      isSubmitDisabled={!uploads.isComplete}
      error={error}
      onSubmit={submitForm}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Field
            label="Kind"
            hint={field.value === 'association' ? ASSOCIATION_HINT : undefined}
          >
            <ChipGroup
              options={KIND_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <PhotoField label="Logo (optional)" shape="square" uploads={uploads} />
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="What you offer, and who it suits"
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <FormTownField control={control} name="town" label="Town" />
      <Controller
        control={control}
        name="position"
        render={({ field, fieldState }) => (
          <PositionField
            value={field.value}
            townCentre={town}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormActivitiesField control={control} name="activities" />
      <FormUrlField
        control={control}
        name="websiteUrl"
        label="Website (optional)"
        placeholder="example.com"
      />
    </FormScreen>
  );
}
