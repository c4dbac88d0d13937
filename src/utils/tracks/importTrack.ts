import type { FileSystem, PickedDocument } from '../../services/files';
import { computeRouteMetrics, type TrackPoint } from '../routeMetrics';
import { parseTrackFile } from './parseTrackFile';
import { TrackFileError } from './TrackFileError';

const TRACK_EXTENSION = /\.(gpx|tcx)$/i;
// The server's limits for an upload and for a route.
const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;
export const MAX_POINT_COUNT = 180_000;
const MIN_DISTANCE_M = 1;
const MAX_DISTANCE_M = 5_000_000;

export interface ImportedTrack {
  /** The name in the file, or else the file's name. */
  name: string;
  points: TrackPoint[];
}

function validateFile({ name, sizeBytes }: PickedDocument): void {
  if (!TRACK_EXTENSION.test(name)) {
    throw new TrackFileError(
      'unsupported_extension',
      `name="${name}" does not end in .gpx or .tcx`,
    );
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new TrackFileError(
      'too_large',
      `sizeBytes=${sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES}`,
    );
  }
}

function validatePoints(points: TrackPoint[]): void {
  if (points.length > MAX_POINT_COUNT) {
    throw new TrackFileError(
      'too_many_points',
      `pointCount=${points.length} exceeds ${MAX_POINT_COUNT}`,
    );
  }
  const { distanceM } = computeRouteMetrics(points);
  if (distanceM < MIN_DISTANCE_M || distanceM > MAX_DISTANCE_M) {
    throw new TrackFileError(
      distanceM < MIN_DISTANCE_M ? 'zero_distance' : 'too_long',
      `distanceM=${distanceM} is outside ${MIN_DISTANCE_M}..${MAX_DISTANCE_M}`,
    );
  }
}

/** Reads a picked file. Its name and size are checked first. Rejects with TrackFileError. */
export async function importTrack(
  file: PickedDocument,
  fileSystem: Pick<FileSystem, 'readBytes'>,
): Promise<ImportedTrack> {
  validateFile(file);
  const { name, points } = parseTrackFile(await fileSystem.readBytes(file.uri));
  validatePoints(points);
  return {
    name: (name ?? file.name.replace(TRACK_EXTENSION, '')).replace(/\s+/g, ' '),
    points,
  };
}
