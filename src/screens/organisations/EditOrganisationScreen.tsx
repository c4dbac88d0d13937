import {
  useGetOrganisationQuery,
  useUpdateOrganisationMutation,
  type OrganisationDetail,
  type OrganisationInput,
} from '../../api/generated';
import { useDialogs } from '../../components/common/DialogProvider';
import { FormLoader } from '../../components/common/FormLoader';
import { useToast } from '../../components/common/ToastProvider';
import { OrganisationForm } from '../../components/organisations/OrganisationForm';
import type { ScreenProps } from '../../navigation/types';

const TITLE = 'Edit organisation';

function isVerificationRevoked(
  organisation: OrganisationDetail,
  input: OrganisationInput,
): boolean {
  const hasVerification =
    organisation.isVerified ||
    organisation.management?.verification?.status === 'pending';
  return (
    hasVerification &&
    (input.name !== organisation.name || input.kind !== organisation.kind)
  );
}

export function EditOrganisationScreen({
  navigation,
  route,
}: ScreenProps<'EditOrganisation'>) {
  const { organisationId } = route.params;
  const query = useGetOrganisationQuery({ organisationId });
  const [updateOrganisation, { error }] = useUpdateOrganisationMutation();
  const { confirm } = useDialogs();
  const showToast = useToast();

  function confirmRevocation(): Promise<boolean> {
    return confirm({
      title: 'Start verification again?',
      message:
        'A new name or kind needs a new verification before you can publish free of charge. Published races stay.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  async function saveOrganisation(
    organisation: OrganisationDetail,
    organisationInput: OrganisationInput,
  ): Promise<string | undefined> {
    if (
      isVerificationRevoked(organisation, organisationInput) &&
      !(await confirmRevocation())
    ) {
      return undefined;
    }
    const result = await updateOrganisation({
      organisationId,
      organisationInput,
    });
    return result.error ? undefined : organisationId;
  }

  function handleSaved(): void {
    showToast('Changes saved');
    navigation.goBack();
  }

  return (
    <FormLoader
      title={TITLE}
      query={query}
      renderForm={organisation => (
        <OrganisationForm
          title={TITLE}
          submitLabel="Save changes"
          defaultValues={{
            ...organisation,
            websiteUrl: organisation.websiteUrl ?? '',
          }}
          logo={organisation.logo}
          error={error}
          saveOrganisation={input => saveOrganisation(organisation, input)}
          onSaved={handleSaved}
        />
      )}
    />
  );
}
