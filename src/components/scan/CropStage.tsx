import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors, spacing } from '../../config/theme';
import { useCropGestures } from '../../hooks/useCropGestures';
import type { CropRect, Photo, Size } from '../../types/photo';
import { buildCornersPath, buildOvalPath, buildRectanglePath } from '../../utils/guidePaths';
import { CroppedPhoto } from './CroppedPhoto';

/** Leaves the margin around the face that detection needs. */
const OVAL_HEIGHT_FRACTION = 0.74;
const CORNER_LENGTH = 24;

interface CropStageProps {
  photo: Photo;
  crop: SharedValue<CropRect>;
  size: Size;
}

/** The photo under the crop box, dimmed outside it. The whole area takes the gestures. */
export function CropStage({ photo, crop, size }: CropStageProps): ReactElement {
  const boxSide = Math.min(size.width - 2 * spacing.screen, size.height - 2 * spacing.sm);
  const gesture = useCropGestures(crop, photo, size, boxSide);

  const center = { x: size.width / 2, y: size.height / 2 };
  const boxOrigin = { x: center.x - boxSide / 2, y: center.y - boxSide / 2 };
  const boxPath = buildRectanglePath(boxOrigin, { width: boxSide, height: boxSide });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.stage]}>
        <CroppedPhoto photo={photo} crop={crop} boxSide={boxSide} />
        <Svg width={size.width} height={size.height} style={styles.overlay}>
          <Path
            d={buildRectanglePath({ x: 0, y: 0 }, size) + boxPath}
            fill={colors.background}
            fillOpacity={0.76}
            fillRule="evenodd"
          />
          <Path d={boxPath} fill="none" stroke={colors.borderStrong} />
          <Path
            d={buildOvalPath(center, boxSide * OVAL_HEIGHT_FRACTION)}
            fill="none"
            stroke={colors.text}
            strokeOpacity={0.7}
            strokeWidth={1.5}
            strokeDasharray="6 7"
          />
          <Path
            d={buildCornersPath(boxOrigin, boxSide, CORNER_LENGTH)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
