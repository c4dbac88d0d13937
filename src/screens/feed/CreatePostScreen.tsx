import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  useCreatePostMutation,
  type OrganisationReference,
} from '../../api/generated';
import { FormScreen } from '../../components/common/FormScreen';
import { FormTextField } from '../../components/common/FormTextField';
import { useToast } from '../../components/common/ToastProvider';
import { PostAuthorField } from '../../components/feed/PostAuthorField';
import { PhotoField } from '../../components/media/PhotoField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/text';

const MAX_TEXT_LENGTH = 2000;
const COUNTER_THRESHOLD = 200;

// The server counts code points. TextInput's maxLength would cut pasted text silently.
function countRemainingCharacters(text: string): number {
  return MAX_TEXT_LENGTH - [...text.trim()].length;
}

function formatLengthHint(text: string): string | undefined {
  const remainingCount = countRemainingCharacters(text);
  if (remainingCount < 0) {
    return `${formatCount(-remainingCount, 'character')} too long`;
  }
  return remainingCount <= COUNTER_THRESHOLD
    ? `${formatCount(remainingCount, 'character')} left`
    : undefined;
}

const postFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Write a few words first.')
    .refine(text => countRemainingCharacters(text) >= 0, {
      error: issue => formatLengthHint(String(issue.input)),
    }),
  organisation: z.custom<OrganisationReference | null>(),
});

export function CreatePostScreen({ navigation }: ScreenProps<'CreatePost'>) {
  const showToast = useToast();
  const uploads = usePhotoUploads();
  const [createPost, { error }] = useCreatePostMutation();
  const [idempotencyKey] = useState(() => nanoid());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues: { text: '', organisation: null },
  });
  const draftText = useWatch({ control, name: 'text' });
  const markSaved = useDiscardGuard(
    draftText.trim() !== '' || uploads.isChanged,
  );

  const submitForm = handleSubmit(async ({ text, organisation }) => {
    const result = await createPost({
      postInput: {
        text,
        organisationId: organisation?.id,
        photoId: uploads.photoIds[0],
        idempotencyKey,
      },
    });
    if (result.data) {
      markSaved();
      showToast('Posted');
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      isModal
      title="New post"
      submitLabel="Post"
      isSubmitting={formState.isSubmitting}
      isSubmitDisabled={!uploads.isComplete}
      error={error}
      onSubmit={submitForm}
    >
      <Controller
        control={control}
        name="organisation"
        render={({ field }) => (
          <PostAuthorField value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="text"
        label="Your post"
        placeholder="How was the run? Looking for company?"
        hint={formatLengthHint(draftText)}
      />
      <PhotoField label="Photo (optional)" uploads={uploads} />
    </FormScreen>
  );
}
