import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG, which can carry an EXIF orientation. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  /** Called with true when frames start to arrive, and with false when they stop. */
  onStreamingChange: (isStreaming: boolean) => void;
  onError: (error: unknown) => void;
}

export interface Camera {
  hasFrontCamera(): Promise<boolean>;
  hasPermission(): boolean;
  /** Prompts only if the system still allows it. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** The front camera's preview, which fills its parent. It requires the permission. */
  CameraView: ComponentType<CameraViewProps>;
}
