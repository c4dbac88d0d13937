import { useEffect, useState } from 'react';
import { useLookUpElevationsMutation } from '../../api/generated';
import { useServices } from '../../services';
import type { PickedDocument } from '../../services/files';
import { hasElevation } from '../../utils/routeMetrics';
import { addElevations } from '../../utils/tracks/addElevations';
import {
  importTrack,
  type ImportedTrack,
} from '../../utils/tracks/importTrack';

export type TrackImport =
  | { status: 'reading' }
  | { status: 'fetchingElevation' }
  | { status: 'unreadable'; error: unknown }
  | { status: 'elevationFailed'; error: unknown; retry: () => void }
  | { status: 'ready'; track: ImportedTrack };

/** Resolves after the current render is on screen: the first frame commits it. */
function waitForPaint(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}

/** Reads file, and fetches its elevation if it has none. Parsing blocks the JavaScript thread. */
export function useTrackImport(file: PickedDocument): TrackImport {
  const { fileSystem } = useServices();
  const [lookUpElevations] = useLookUpElevationsMutation();
  const [trackImport, setTrackImport] = useState<TrackImport>({
    status: 'reading',
  });

  useEffect(() => {
    let isCurrent = true;

    function update(nextImport: TrackImport): void {
      if (isCurrent) {
        setTrackImport(nextImport);
      }
    }

    async function fetchElevation(track: ImportedTrack): Promise<void> {
      update({ status: 'fetchingElevation' });
      try {
        const points = await addElevations(track.points, async samples => {
          const request = { elevationRequest: { points: samples } };
          return (await lookUpElevations(request).unwrap()).elevationsM;
        });
        update({ status: 'ready', track: { ...track, points } });
      } catch (error) {
        const retry = () => fetchElevation(track);
        update({ status: 'elevationFailed', error, retry });
      }
    }

    async function readFile(): Promise<void> {
      update({ status: 'reading' });
      await waitForPaint();
      try {
        const track = await importTrack(file, fileSystem);
        if (hasElevation(track.points)) {
          update({ status: 'ready', track });
        } else {
          await fetchElevation(track);
        }
      } catch (error) {
        update({ status: 'unreadable', error });
      }
    }

    readFile();
    return () => {
      isCurrent = false;
    };
  }, [file, fileSystem, lookUpElevations]);

  return trackImport;
}
