import {
  useGetClassifiedAdQuery,
  useUpdateClassifiedAdMutation,
} from '../../api/generated';
import { ClassifiedAdForm } from '../../components/classifieds/ClassifiedAdForm';
import { FormLoader } from '../../components/common/FormLoader';
import { useToast } from '../../components/common/ToastProvider';
import type { ScreenProps } from '../../navigation/types';
import { formatPriceInput } from '../../utils/prices';

const TITLE = 'Edit ad';

export function EditClassifiedAdScreen({
  navigation,
  route,
}: ScreenProps<'EditClassifiedAd'>) {
  const adId = route.params.classifiedAdId;
  const query = useGetClassifiedAdQuery({ adId });
  const [updateAd, { error }] = useUpdateClassifiedAdMutation();
  const showToast = useToast();

  function handleSaved(): void {
    showToast('Ad updated');
    navigation.goBack();
  }

  return (
    <FormLoader
      title={TITLE}
      query={query}
      notFoundTitle="This ad isn’t available"
      renderForm={ad => (
        <ClassifiedAdForm
          title={TITLE}
          submitLabel="Save changes"
          defaultValues={{
            title: ad.title,
            category: ad.category,
            description: ad.description,
            price: formatPriceInput(ad.priceCents),
            currency: ad.currency,
            town: { id: ad.townId, name: ad.townName },
          }}
          initialPhotos={ad.photos}
          error={error}
          saveAd={async classifiedAdInput =>
            (await updateAd({ adId, classifiedAdInput })).data
          }
          onSaved={handleSaved}
        />
      )}
    />
  );
}
