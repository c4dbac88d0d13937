import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useCreateClassifiedAdMutation } from '../../api/generated';
import { ClassifiedAdForm } from '../../components/classifieds/ClassifiedAdForm';
import { useToast } from '../../components/common/ToastProvider';
import { ProfileFormLoader } from '../../components/users/ProfileFormLoader';
import { getDefaultCurrency } from '../../config/currencies';
import type { ScreenProps } from '../../navigation/types';

const TITLE = 'New ad';

export function CreateClassifiedAdScreen({
  navigation,
}: ScreenProps<'CreateClassifiedAd'>) {
  const showToast = useToast();
  const [createAd, { error }] = useCreateClassifiedAdMutation();
  const [idempotencyKey] = useState(() => nanoid());

  function handleSaved(classifiedAdId: string): void {
    showToast('Your ad is live');
    navigation.replace('ClassifiedAd', { classifiedAdId });
  }

  return (
    <ProfileFormLoader
      title={TITLE}
      renderForm={({ homeTown }) => (
        <ClassifiedAdForm
          title={TITLE}
          submitLabel="Publish ad"
          defaultValues={{
            title: '',
            category: null,
            description: '',
            price: '',
            currency: getDefaultCurrency(homeTown.country),
            town: homeTown,
          }}
          error={error}
          saveAd={input =>
            createAd({ classifiedAdCreation: { ...input, idempotencyKey } })
          }
          onSaved={handleSaved}
        />
      )}
    />
  );
}
