import { useCreateOrganisationMutation } from '../../api/generated';
import { useToast } from '../../components/common/ToastProvider';
import { OrganisationForm } from '../../components/organisations/OrganisationForm';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import type { ScreenProps } from '../../navigation/types';

export function CreateOrganisationScreen({
  navigation,
}: ScreenProps<'CreateOrganisation'>) {
  const profile = useOwnProfile();
  const showToast = useToast();
  const [createOrganisation, { error }] = useCreateOrganisationMutation();

  function handleSaved(organisationId: string): void {
    showToast('Organisation created');
    navigation.replace('Organisation', { organisationId });
  }

  return (
    <OrganisationForm
      title="New organisation"
      submitLabel="Create organisation"
      defaultValues={{
        kind: 'club',
        name: '',
        description: '',
        activities: profile?.activities ?? [],
        town: profile?.homeTown ?? null,
        position: null,
        websiteUrl: '',
      }}
      error={error}
      saveOrganisation={async organisationInput =>
        (await createOrganisation({ organisationInput })).data?.id
      }
      onSaved={handleSaved}
    />
  );
}
