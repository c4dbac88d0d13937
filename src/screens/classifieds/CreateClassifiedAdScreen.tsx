import {
  useCreateClassifiedAdMutation,
  useUpdateClassifiedAdMutation,
  type ClassifiedAdDetail,
  type ClassifiedAdInput,
} from '../../api/generated';
import { ClassifiedAdForm } from '../../components/classifieds/ClassifiedAdForm';
import { useToast } from '../../components/common/ToastProvider';
import { ProfileFormLoader } from '../../components/users/ProfileFormLoader';
import { getDefaultCurrency } from '../../config/currencies';
import { useIdempotentCreation } from '../../hooks/useIdempotentCreation';
import type { ScreenProps } from '../../navigation/types';

const TITLE = 'New ad';

export function CreateClassifiedAdScreen({
  navigation,
}: ScreenProps<'CreateClassifiedAd'>) {
  const showToast = useToast();
  const [createAd, creation] = useCreateClassifiedAdMutation();
  const [updateAd, update] = useUpdateClassifiedAdMutation();
  const saveAd = useIdempotentCreation<ClassifiedAdInput, ClassifiedAdDetail>({
    create: (input, idempotencyKey) =>
      createAd({ classifiedAdCreation: { ...input, idempotencyKey } }),
    update: ({ id: adId }, classifiedAdInput) =>
      updateAd({ adId, classifiedAdInput }),
  });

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
          error={creation.error ?? update.error}
          saveAd={saveAd}
          onSaved={handleSaved}
        />
      )}
    />
  );
}
