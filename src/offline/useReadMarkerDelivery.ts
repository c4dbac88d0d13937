import { useCallback } from 'react';
import { generatedApi } from '../api/generated';
import type { AppThunk } from '../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { markerRemoved, type ReadMarker } from './readMarkersSlice';
import { isTransientError } from './transientErrors';
import { useRetriedDelivery, type DeliveryOutcome } from './useRetriedDelivery';

function sendMarker(marker: ReadMarker): AppThunk<Promise<DeliveryOutcome>> {
  return async dispatch => {
    const { userId, messageId } = marker;
    const { error } = await dispatch(
      generatedApi.endpoints.markMessagesRead.initiate(
        { userId, readMarkerInput: { messageId } },
        { track: false },
      ),
    );
    if (error && isTransientError(error)) {
      return 'pending';
    }
    dispatch(markerRemoved(marker));
    return error ? 'refused' : 'sent';
  };
}

/** Sends the queued read markers, one at a time. */
export function useReadMarkerDelivery(): void {
  const dispatch = useAppDispatch();
  const firstMarker = useAppSelector(state => state.readMarkers.at(0));
  const deliverMarker = useCallback(
    (marker: ReadMarker) => dispatch(sendMarker(marker)),
    [dispatch],
  );
  useRetriedDelivery(firstMarker, deliverMarker);
}
