import { useState } from 'react';
import {
  useGetClassifiedAdQuery,
  useUpdateClassifiedAdMutation,
} from '../../api/generated';
import { ClassifiedAdForm } from '../../components/classifieds/ClassifiedAdForm';
import { getVisibleData, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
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
  const [openedAt] = useState(Date.now);
  // The form keeps its first values, so it must not start from an earlier response.
  const isFresh = (query.fulfilledTimeStamp ?? 0) >= openedAt;
  const ad = isFresh ? getVisibleData(query) : undefined;

  function handleSaved(): void {
    showToast('Ad updated');
    navigation.goBack();
  }

  if (!ad) {
    return (
      <Screen>
        <ScreenHeader title={TITLE} isModal />
        <QueryView
          query={{ ...query, currentData: undefined }}
          notFoundTitle="This ad isn’t available"
        >
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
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
      saveAd={classifiedAdInput => updateAd({ adId, classifiedAdInput })}
      onSaved={handleSaved}
    />
  );
}
