import {
  useCreateOrganisationMutation,
  useUpdateOrganisationMutation,
  type OrganisationDetail,
  type OrganisationInput,
} from '../../api/generated';
import { useToast } from '../../components/common/ToastProvider';
import { OrganisationForm } from '../../components/organisations/OrganisationForm';
import { ProfileFormLoader } from '../../components/users/ProfileFormLoader';
import { useIdempotentCreation } from '../../hooks/useIdempotentCreation';
import type { ScreenProps } from '../../navigation/types';

const TITLE = 'New organisation';

export function CreateOrganisationScreen({
  navigation,
}: ScreenProps<'CreateOrganisation'>) {
  const showToast = useToast();
  const [createOrganisation, creation] = useCreateOrganisationMutation();
  const [updateOrganisation, update] = useUpdateOrganisationMutation();
  const saveOrganisation = useIdempotentCreation<
    OrganisationInput,
    OrganisationDetail
  >({
    create: (input, idempotencyKey) =>
      createOrganisation({
        organisationCreation: { ...input, idempotencyKey },
      }),
    update: ({ id }, organisationInput) =>
      updateOrganisation({ organisationId: id, organisationInput }),
  });

  function handleSaved(organisationId: string): void {
    showToast('Organisation created');
    navigation.replace('Organisation', { organisationId });
  }

  return (
    <ProfileFormLoader
      title={TITLE}
      renderForm={profile => (
        <OrganisationForm
          title={TITLE}
          submitLabel="Create organisation"
          defaultValues={{
            kind: 'club',
            name: '',
            description: '',
            activities: profile.activities,
            town: profile.homeTown,
            position: null,
            websiteUrl: '',
          }}
          error={creation.error ?? update.error}
          saveOrganisation={async input => (await saveOrganisation(input))?.id}
          onSaved={handleSaved}
        />
      )}
    />
  );
}
