import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import type { RouteDetail } from '../../api/generated';
import { useSaveRouteMutation } from '../../api/routeTransfers';
import type { TrackPoint } from '../../utils/routeMetrics';
import { useToast } from '../common/ToastProvider';
import type { RouteFormValues } from './routeForm';
import { RouteFormSheet } from './RouteFormSheet';

interface SaveRouteSheetProps {
  isVisible: boolean;
  initialValues: RouteFormValues;
  points: TrackPoint[];
  onSaved: (route: RouteDetail) => void;
  onClose: () => void;
}

export function SaveRouteSheet({
  points,
  onSaved,
  ...sheetProps
}: SaveRouteSheetProps) {
  const showToast = useToast();
  const [saveRoute, { error }] = useSaveRouteMutation();
  const [idempotencyKey] = useState(() => nanoid());

  async function submitRoute(values: RouteFormValues): Promise<void> {
    const { data: route } = await saveRoute({
      ...values,
      points,
      idempotencyKey,
    });
    if (route) {
      showToast('Route saved');
      onSaved(route);
    }
  }

  return (
    <RouteFormSheet
      {...sheetProps}
      title="Save route"
      error={error}
      onSubmit={submitRoute}
    />
  );
}
