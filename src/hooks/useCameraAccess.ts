import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppDispatch } from '../store/hooks';
import { requestCameraAccess, type CameraAccess } from '../store/thunks/photoThunks';
import { useExclusiveTask } from './useExclusiveTask';
import { useServices } from './useServices';

interface CameraAccessState {
  /** Null until the user asks for the camera. */
  access: CameraAccess | null;
  /** Opens Camera, after asking for the permission if necessary. */
  openCamera: () => void;
}

export function useCameraAccess(): CameraAccessState {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { camera, device } = useServices();
  const [access, setAccess] = useState<CameraAccess | null>(null);

  // The user can grant the permission in the system settings and return.
  useEffect(
    () =>
      device.subscribeToForeground(() => {
        if (access === 'denied' && camera.hasPermission()) {
          setAccess('granted');
        }
      }),
    [access, camera, device],
  );

  const [openCamera] = useExclusiveTask(async () => {
    const result = await dispatch(requestCameraAccess());
    setAccess(result);
    if (result === 'granted' && navigation.isFocused()) {
      navigation.navigate('Camera');
    }
  });

  return { access, openCamera };
}
