import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useCreateClassifiedAdMutation } from '../../api/generated';
import { ClassifiedAdForm } from '../../components/classifieds/ClassifiedAdForm';
import { useToast } from '../../components/common/ToastProvider';
import { getDefaultCurrency } from '../../config/currencies';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import type { ScreenProps } from '../../navigation/types';

export function CreateClassifiedAdScreen({
  navigation,
}: ScreenProps<'CreateClassifiedAd'>) {
  const homeTown = useOwnProfile()?.homeTown;
  const showToast = useToast();
  const [createAd, { error }] = useCreateClassifiedAdMutation();
  const [idempotencyKey] = useState(() => nanoid());

  function handleSaved(classifiedAdId: string): void {
    showToast('Your ad is live');
    navigation.replace('ClassifiedAd', { classifiedAdId });
  }

  return (
    <ClassifiedAdForm
      title="New ad"
      submitLabel="Publish ad"
      defaultValues={{
        title: '',
        category: null,
        description: '',
        price: '',
        currency: getDefaultCurrency(homeTown?.country),
        town: homeTown ?? null,
      }}
      error={error}
      saveAd={input =>
        createAd({ classifiedAdCreation: { ...input, idempotencyKey } })
      }
      onSaved={handleSaved}
    />
  );
}
