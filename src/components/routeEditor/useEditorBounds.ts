import { useMemo, useState } from 'react';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import { useSearchArea } from '../../hooks/useSearchArea';
import type { Coordinates } from '../../api/generated';
import type { MapBounds } from '../../services/map';
import { useAppDispatch } from '../../store/hooks';
import { requestPosition } from '../../store/locationThunks';
import { computeBoundsAround } from '../../utils/mapBounds';
import { useToast } from '../common/ToastProvider';

const VISIBLE_RADIUS_M = 1200;
const WORLD_BOUNDS: MapBounds = {
  south: -55,
  west: -120,
  north: 70,
  east: 120,
};

interface EditorBounds {
  bounds: MapBounds;
  centreOnPosition: () => Promise<void>;
}

/** Starts at the search area. After that, only centreOnPosition moves the map. */
export function useEditorBounds(): EditorBounds {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const homeTown = useOwnProfile()?.homeTown;
  const origin = useSearchArea().origin ?? homeTown;
  const [centre, setCentre] = useState<Coordinates | undefined>(origin);
  if (origin && !centre) {
    setCentre(origin);
  }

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
    () =>
      centre ? computeBoundsAround(centre, VISIBLE_RADIUS_M) : WORLD_BOUNDS,
    [centre],
  );
  return { bounds, centreOnPosition };
}
