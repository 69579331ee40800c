import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useAppDispatch } from '../store/hooks';
import { deleteUnusedPhotos } from '../store/thunks/photoThunks';
import type { CameraHandle, CameraViewProps } from '../types/services/camera';
import { useExclusiveTask } from './useExclusiveTask';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

export type CameraStatus = 'starting' | 'ready' | 'capturing' | 'captureFailed' | 'failed';

interface CameraCapture {
  status: CameraStatus;
  /** Spread these on `CameraView`, and unmount it while `status` is `failed`. */
  viewProps: CameraViewProps;
  capturePhoto: () => void;
  restartCamera: () => void;
}

/** Runs the camera only while the screen is focused and the app is in the foreground. */
export function useCameraCapture(onCapture: (uri: string) => void): CameraCapture {
  const dispatch = useAppDispatch();
  const { crashReporter, haptics } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const ref = useRef<CameraHandle>(null);
  const [isStreaming, setIsStreaming] = useState(false);
  const [failure, setFailure] = useState<'captureFailed' | 'failed' | null>(null);

  const onError = useCallback(
    (error: unknown): void => {
      crashReporter.reportError(error);
      setIsStreaming(false);
      setFailure('failed');
    },
    [crashReporter],
  );

  const [capturePhoto, isCapturing] = useExclusiveTask(async () => {
    haptics.trigger('medium');
    setFailure(null);
    try {
      const uri = await ref.current?.capturePhoto();
      if (uri) {
        onCapture(uri);
      }
    } catch (error) {
      crashReporter.reportError(error);
      setFailure(current => current ?? 'captureFailed');
      await dispatch(deleteUnusedPhotos());
    }
  });

  const streamingStatus = isCapturing ? 'capturing' : 'ready';
  return {
    status: failure ?? (isStreaming ? streamingStatus : 'starting'),
    viewProps: {
      ref,
      isActive: isFocused && isForeground,
      onStreamingChange: setIsStreaming,
      onError,
    },
    capturePhoto,
    restartCamera: () => setFailure(null),
  };
}
