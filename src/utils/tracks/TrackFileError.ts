export type TrackFileErrorCode =
  | 'unsupported_extension'
  | 'too_large'
  | 'empty'
  | 'malformed_xml'
  | 'unsupported_root'
  | 'invalid_coordinates'
  | 'too_few_points'
  | 'too_many_points'
  | 'zero_distance'
  | 'too_long';

/** A file that cannot be imported. The app maps code to the cause that users see. */
export class TrackFileError extends Error {
  constructor(
    readonly code: TrackFileErrorCode,
    detail: string,
  ) {
    super(`${code}: ${detail}`);
  }
}
