import type { ComponentType, Ref } from 'react';
import type { LocalFile } from './files';

/** denied means that the system shows no further prompt: only its settings can grant access. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';
export type CameraPosition = 'back' | 'front';

export interface ViewfinderHandle {
  capturePhoto(): Promise<LocalFile>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  position: CameraPosition;
  /** Called when capturePhoto becomes usable. */
  onReady: () => void;
  /** Called when the device has no camera at position or the session fails. */
  onError: () => void;
}

export interface Camera {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. Mount it only while the permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
