import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MEASUREMENT_LINES } from '../../config/resultText';
import { colors, radii } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import type { MeasurementName, Scan } from '../../types/scan';
import { buildClosedCurvePath } from '../../utils/curvePath';
import { getFaceBounds } from '../../utils/faceBounds';
import { LandmarkLine } from './LandmarkLine';

interface MeasurementFigureProps {
  scan: Scan;
  name: MeasurementName;
  size: number;
}

/** A close-up of the face with the lines of one measurement. It needs no thumbnail to be legible. */
export function MeasurementFigure({ scan, name, size }: MeasurementFigureProps): ReactElement {
  const { thumbnails } = useServices();
  const { landmarks } = scan;
  const { line, divisor } = MEASUREMENT_LINES[name];
  const bounds = getFaceBounds(landmarks.outline);
  const photoSide = size / bounds.side;
  const photoFrame = {
    left: -bounds.x * photoSide,
    top: -bounds.y * photoSide,
    width: photoSide,
    height: photoSide,
  };
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <View style={photoFrame}>
        <Image
          source={{ uri: thumbnails.getUri(scan.thumbnailPath) }}
          cachePolicy="memory"
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
        <Svg width={photoSide} height={photoSide} style={StyleSheet.absoluteFill}>
          <Path
            d={buildClosedCurvePath(landmarks.outline, photoSide)}
            fill="none"
            stroke={colors.borderStrong}
          />
          {divisor && (
            <LandmarkLine
              points={landmarks[divisor]}
              photoSide={photoSide}
              color="text"
              strokeWidth={1.5}
              isDashed
            />
          )}
          <LandmarkLine
            points={landmarks[line]}
            photoSide={photoSide}
            color="accent"
            strokeWidth={2.25}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, overflow: 'hidden', backgroundColor: colors.background },
  photo: { opacity: 0.5 },
});
