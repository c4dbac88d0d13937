import {
  TrackFileError,
  type TrackFileErrorCode,
} from '../../utils/tracks/TrackFileError';

const CAUSES: Record<TrackFileErrorCode, string> = {
  unsupported_extension:
    'Only .gpx and .tcx files can be imported. Export it in one of those formats.',
  too_large: 'It’s larger than 10 MB. Export a shorter route.',
  empty: 'It’s empty. Export it again.',
  malformed_xml: 'It’s damaged or incomplete. Export it again.',
  unsupported_root: 'What’s inside isn’t GPX or TCX. Export it again.',
  invalid_coordinates:
    'One of its positions isn’t a valid latitude and longitude. Export it again.',
  too_few_points:
    'It has fewer than 2 points on a track. Indoor recordings have no positions.',
  too_many_points: 'It has more than 180,000 points. Export a shorter route.',
  zero_distance: 'All its points are in the same place.',
  too_long: 'The route is too long, or one of its points is far off course.',
};

/** Returns the line that follows "File not readable". */
export function getUnreadableCause(error: unknown): string {
  return error instanceof TrackFileError
    ? CAUSES[error.code]
    : 'It couldn’t be opened. Save it to this phone and choose it again.';
}
