import type { Coordinates } from '../api/generated';

export type PositionResult =
  | { status: 'available'; position: Coordinates }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Shows the system prompt if the system still allows it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts and never rejects. */
  getCurrentPosition(): Promise<PositionResult>;
}
