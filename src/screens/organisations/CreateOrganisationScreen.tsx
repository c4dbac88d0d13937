import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useCreateOrganisationMutation } from '../../api/generated';
import { useToast } from '../../components/common/ToastProvider';
import { OrganisationForm } from '../../components/organisations/OrganisationForm';
import { ProfileFormLoader } from '../../components/users/ProfileFormLoader';
import type { ScreenProps } from '../../navigation/types';

const TITLE = 'New organisation';

export function CreateOrganisationScreen({
  navigation,
}: ScreenProps<'CreateOrganisation'>) {
  const showToast = useToast();
  const [createOrganisation, { error }] = useCreateOrganisationMutation();
  const [idempotencyKey] = useState(() => nanoid());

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
          error={error}
          saveOrganisation={async input =>
            (
              await createOrganisation({
                organisationCreation: { ...input, idempotencyKey },
              })
            ).data?.id
          }
          onSaved={handleSaved}
        />
      )}
    />
  );
}
