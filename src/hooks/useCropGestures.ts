import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { CropRect, Size } from '../types/photo';
import { panCrop, zoomCrop } from '../utils/cropGeometry';

/** Pinch and drag, on the UI thread, for a box of `boxSide` points at the center of `stage`. */
export function useCropGestures(
  crop: SharedValue<CropRect>,
  photo: Size,
  stage: Size,
  boxSide: number,
): ComposedGesture {
  return useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('crop-pan')
      .minDistance(1)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        crop.set(panCrop(crop.get(), { x: changeX / boxSide, y: changeY / boxSide }, photo));
      });
    const pinch = Gesture.Pinch()
      .withTestId('crop-pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = {
          x: (focalX - stage.width / 2) / boxSide + 0.5,
          y: (focalY - stage.height / 2) / boxSide + 0.5,
        };
        crop.set(zoomCrop(crop.get(), scaleChange, focus, photo));
      });
    return Gesture.Simultaneous(pan, pinch);
  }, [boxSide, crop, photo, stage]);
}
