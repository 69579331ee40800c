import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { CropRect, Photo } from '../../types/photo';
import { getCoverSize, getCropTransform } from '../../utils/cropGeometry';

interface CroppedPhotoProps {
  photo: Photo;
  crop: SharedValue<CropRect>;
  boxSide: number;
}

/** A square that shows `crop`. The rest of the photo overflows it unless a parent clips it. */
export function CroppedPhoto({ photo, crop, boxSide }: CroppedPhotoProps): ReactElement {
  const transformStyle = useAnimatedStyle(() => ({
    transform: getCropTransform(crop.get(), photo, boxSide),
  }));
  return (
    <View aria-hidden testID="crop-box" style={{ width: boxSide, height: boxSide }}>
      <Animated.View style={[styles.photo, getCoverSize(photo, boxSide), transformStyle]}>
        <Image
          source={{ uri: photo.uri }}
          // A cache would keep a copy after the file is deleted.
          cachePolicy="none"
          // Zooming needs more pixels than the view's size.
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
