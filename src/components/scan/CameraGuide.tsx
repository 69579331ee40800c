import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FACE_GUIDE_ASPECT_RATIO } from '../../config/photos';
import { colors } from '../../config/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Size } from '../../types/photo';
import { buildOvalPath, buildRectanglePath } from '../../utils/guidePaths';

// A larger oval would draw the phone closer than arm's length, which distorts the proportions.
const MAX_WIDTH_FRACTION = 0.68;
const MAX_HEIGHT_FRACTION = 0.48;
const CENTER_HEIGHT_FRACTION = 0.42;

function OvalCutout(size: Size): ReactElement {
  const ovalPath = buildOvalPath(
    { x: size.width / 2, y: size.height * CENTER_HEIGHT_FRACTION },
    Math.min(
      (size.width * MAX_WIDTH_FRACTION) / FACE_GUIDE_ASPECT_RATIO,
      size.height * MAX_HEIGHT_FRACTION,
    ),
  );
  return (
    <Svg width={size.width} height={size.height}>
      <Path
        d={buildRectanglePath({ x: 0, y: 0 }, size) + ovalPath}
        fill={colors.background}
        fillOpacity={0.72}
        fillRule="evenodd"
      />
      <Path d={ovalPath} fill="none" stroke={colors.accent} strokeWidth={3} />
    </Svg>
  );
}

/** Dims its parent outside an oval. */
export function CameraGuide(): ReactElement {
  const [size, onLayout] = useLayoutSize();
  return (
    <View aria-hidden onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {size && <OvalCutout {...size} />}
    </View>
  );
}
