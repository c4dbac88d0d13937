import type { Coordinates } from '../api/generated';

export type PositionResult =
  | { status: 'available'; position: Coordinates }
  /** The user has not been asked for the permission yet. */
  | { status: 'unknown' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Shows the system prompt if the system still allows it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts and never rejects. */
  getCurrentPosition(): Promise<PositionResult>;
}
