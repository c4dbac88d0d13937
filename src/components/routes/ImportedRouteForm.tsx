import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { getErrorCode } from '../../api/errors';
import type { RouteDetail } from '../../api/generated';
import { useSaveRouteMutation } from '../../api/routeTransfers';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMediaUpload } from '../../hooks/useMediaUpload';
import type { PickedDocument } from '../../services/files';
import type { TrackPoint } from '../../utils/routeMetrics';
import { FormScreen } from '../common/FormScreen';
import { useToast } from '../common/ToastProvider';
import { useRouteForm, type RouteFormValues } from './routeForm';
import { RouteFormFields } from './RouteFormFields';
import { TrackPreview } from './TrackPreview';

interface ImportedRouteFormProps {
  title: string;
  file: PickedDocument;
  points: TrackPoint[];
  initialValues: RouteFormValues;
  onSaved: (route: RouteDetail) => void;
}

/** Previews an imported track. Saving uploads the file and then creates the route. */
export function ImportedRouteForm({
  title,
  file,
  points,
  initialValues,
  onSaved,
}: ImportedRouteFormProps) {
  const showToast = useToast();
  const { uploadFile } = useMediaUpload();
  const [saveRoute] = useSaveRouteMutation();
  const [idempotencyKey] = useState(() => nanoid());
  const [error, setError] = useState<unknown>();
  // Kept across attempts, so that a retry does not upload the file again.
  const uploadIdRef = useRef<string | null>(null);
  const { control, handleSubmit, formState } = useRouteForm(initialValues);
  const markSaved = useDiscardGuard(formState.isDirty);

  async function submitRoute(values: RouteFormValues): Promise<void> {
    setError(undefined);
    try {
      uploadIdRef.current ??= (
        await uploadFile({ ...file, mimeType: 'application/xml' }, 'track')
      ).id;
      const route = await saveRoute({
        ...values,
        points,
        idempotencyKey,
        originalFileId: uploadIdRef.current,
      }).unwrap();
      markSaved();
      showToast('Route saved');
      onSaved(route);
    } catch (requestError) {
      if (getErrorCode(requestError) === 'invalid_media') {
        uploadIdRef.current = null;
      }
      setError(requestError);
    }
  }

  return (
    <FormScreen
      isModal
      title={title}
      submitLabel="Save route"
      onSubmit={handleSubmit(submitRoute)}
      isSubmitting={formState.isSubmitting}
      error={error}
    >
      <TrackPreview points={points} />
      <RouteFormFields control={control} />
    </FormScreen>
  );
}
