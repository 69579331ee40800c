import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii } from '../config/theme';
import { useServices } from '../hooks/useServices';
import type { Scan } from '../types/scan';
import { buildClosedCurvePath } from '../utils/curvePath';
import { HeadIllustration } from './illustrations/HeadIllustration';

interface ScanThumbnailProps {
  scan: Scan;
  size: number;
  hasOutline?: boolean;
  /** Overlays positioned from the landmarks. They are omitted when the file is missing. */
  children?: ReactNode;
}

/** The scan's photo, or a drawing of its shape when the thumbnail file is missing. */
export function ScanThumbnail({
  scan,
  size,
  hasOutline = false,
  children,
}: ScanThumbnailProps): ReactElement {
  const { thumbnails } = useServices();
  const [missingPath, setMissingPath] = useState<string | null>(null);
  const borderRadius = size < 100 ? radii.md : radii.card;

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius }]}>
      {missingPath === scan.thumbnailPath ? (
        <HeadIllustration shape={scan.faceShape} size={size} />
      ) : (
        <>
          <Image
            source={{ uri: thumbnails.getUri(scan.thumbnailPath) }}
            // A disk cache would keep a copy after the scan is deleted.
            cachePolicy="memory"
            recyclingKey={scan.id}
            testID="thumbnail"
            onError={() => setMissingPath(scan.thumbnailPath)}
            style={StyleSheet.absoluteFill}
          />
          {hasOutline && <FaceOutline scan={scan} size={size} />}
          <View style={StyleSheet.absoluteFill}>{children}</View>
        </>
      )}
    </View>
  );
}

function FaceOutline({ scan, size }: Pick<ScanThumbnailProps, 'scan' | 'size'>): ReactElement {
  const outlinePath = buildClosedCurvePath(scan.landmarks.outline, size);
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Path
        d={`M0 0H${size}V${size}H0Z${outlinePath}`}
        fill={colors.background}
        fillOpacity={0.38}
        fillRule="evenodd"
      />
      <Path d={outlinePath} fill="none" stroke={colors.accent} strokeWidth={size < 160 ? 2 : 2.5} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.imagePlaceholder },
});
