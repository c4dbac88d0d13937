import { useMemo, useState } from 'react';
import type { Coordinates } from '../../api/generated';
import { useSearchArea } from '../../hooks/useSearchArea';
import type { MapBounds } from '../../services/map';
import { useAppDispatch } from '../../store/hooks';
import { requestPosition } from '../../store/locationThunks';
import { computeBoundsAround } from '../../utils/mapBounds';
import { useToast } from '../common/ToastProvider';

const VISIBLE_RADIUS_M = 1200;

interface EditorBounds {
  bounds: MapBounds;
  centreOnPosition: () => Promise<void>;
}

/** Starts at the search area, or else at homeTown. After that, only centreOnPosition moves the map. */
export function useEditorBounds(homeTown: Coordinates): EditorBounds {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { origin } = useSearchArea();
  const [centre, setCentre] = useState(origin ?? homeTown);

  async function centreOnPosition(): Promise<void> {
    const { status, position } = await dispatch(requestPosition());
    if (position) {
      setCentre({ ...position });
    } else {
      showToast(
        status === 'denied'
          ? 'Allow location for Pacefolk in your phone’s settings.'
          : 'We can’t find your location right now.',
        'error',
      );
    }
  }

  const bounds = useMemo(
    () => computeBoundsAround(centre, VISIBLE_RADIUS_M),
    [centre],
  );
  return { bounds, centreOnPosition };
}
