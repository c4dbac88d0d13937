import { useEffect, useReducer, type Dispatch } from 'react';
import type { UnknownAction } from '@reduxjs/toolkit';
import { getErrorCode, getErrorMessage } from '../../api/errors';
import { useSnapLegMutation } from '../../api/generated';
import {
  draftActions,
  EMPTY_DRAFT,
  listResolvedPositions,
  reduceDraft,
  type LegFailure,
  type RouteDraft,
} from './routeDraft';

function getRemedy(error: unknown): LegFailure['remedy'] {
  switch (getErrorCode(error)) {
    case 'no_path_data':
    case 'no_path_found':
      return 'straight';
    case 'leg_too_long':
      return null;
    default:
      return 'retry';
  }
}

/** Holds a draft, and requests the leg to its first pending waypoint. */
export function useRouteDraft(): [RouteDraft, Dispatch<UnknownAction>] {
  const [draft, dispatch] = useReducer(reduceDraft, EMPTY_DRAFT);
  const [snapLeg] = useSnapLegMutation();
  const legStart = listResolvedPositions(draft).pop();
  const waypoint = draft.failure ? undefined : draft.pendingWaypoints[0];

  useEffect(() => {
    if (!legStart || !waypoint) {
      return;
    }
    const { id, coordinates, isStraight } = waypoint;
    const start = { lat: legStart.lat, lng: legStart.lng };
    // The reducer ignores the outcome if the waypoint was removed during the request.
    snapLeg({ legRequest: { start, end: coordinates, isStraight } })
      .unwrap()
      .then(
        ({ points }) => dispatch(draftActions.legResolved({ id, points })),
        error => {
          const message = getErrorMessage(error);
          const failure = { message, remedy: getRemedy(error) };
          dispatch(draftActions.legFailed({ id, failure }));
        },
      );
  }, [legStart, waypoint, snapLeg]);

  return [draft, dispatch];
}
