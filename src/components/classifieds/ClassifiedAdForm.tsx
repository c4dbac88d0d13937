import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type {
  ClassifiedAdDetail,
  ClassifiedAdInput,
  Photo,
} from '../../api/generated';
import { CLASSIFIED_CATEGORY_OPTIONS } from '../../config/classifiedCategories';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatPrice, parsePriceCents } from '../../utils/prices';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { FormScreen } from '../common/FormScreen';
import { FormTextField } from '../common/FormTextField';
import { PhotoField } from '../media/PhotoField';
import { FormTownField } from '../towns/FormTownField';
import {
  classifiedAdFormSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_TITLE_LENGTH,
  type ClassifiedAdFormValues,
} from './classifiedAdFormSchema';
import { CurrencyField } from './CurrencyField';

interface ClassifiedAdFormProps {
  title: string;
  submitLabel: string;
  defaultValues: ClassifiedAdFormValues;
  initialPhotos?: Photo[];
  error: unknown;
  /** Resolves to undefined if the request fails. */
  saveAd: (input: ClassifiedAdInput) => Promise<ClassifiedAdDetail | undefined>;
  onSaved: (adId: string) => void;
}

export function ClassifiedAdForm({
  defaultValues,
  initialPhotos,
  error,
  saveAd,
  onSaved,
  ...screenProps
}: ClassifiedAdFormProps) {
  const uploads = usePhotoUploads(initialPhotos, MAX_PHOTO_COUNT);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(classifiedAdFormSchema),
    defaultValues,
    shouldFocusError: false,
  });
  const [price, currency] = useWatch({ control, name: ['price', 'currency'] });
  const priceCents = parsePriceCents(price);
  const markSaved = useDiscardGuard(formState.isDirty || uploads.isChanged);

  const submitForm = handleSubmit(async fields => {
    const ad = await saveAd({ ...fields, photoIds: uploads.photoIds });
    if (ad) {
      markSaved();
      onSaved(ad.id);
    }
  });

  return (
    <FormScreen
      {...screenProps}
      isModal
      error={error}
      isSubmitting={formState.isSubmitting}
      isSubmitDisabled={!uploads.isComplete}
      onSubmit={submitForm}
    >
      <PhotoField
        label="Photos"
        hint={`Up to ${MAX_PHOTO_COUNT}. The first one is the cover.`}
        uploads={uploads}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Trail shoes, size 42"
        maxLength={MAX_TITLE_LENGTH}
      />
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <Field label="Category" error={fieldState.error?.message}>
            <ChipGroup
              options={CLASSIFIED_CATEGORY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <View style={styles.priceRow}>
        <FormTextField
          control={control}
          name="price"
          label="Price"
          inputMode="decimal"
          placeholder="0 if it’s free"
          maxLength={20}
          hint={
            Number.isNaN(priceCents)
              ? undefined
              : `Shows as ${formatPrice({ priceCents, currency })}`
          }
          style={layout.fill}
        />
        <Controller
          control={control}
          name="currency"
          render={({ field }) => (
            <CurrencyField
              label="Currency"
              value={field.value}
              onChange={field.onChange}
              style={styles.currency}
            />
          )}
        />
      </View>
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="Size, condition and how much you’ve used it"
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <FormTownField control={control} name="town" label="Town" />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  priceRow: { flexDirection: 'row', gap: spacing.md },
  currency: { minWidth: 124 },
});
