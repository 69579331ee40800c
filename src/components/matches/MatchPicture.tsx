import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../config/theme';
import type { FaceShape } from '../../types/scan';
import { MatchIllustration } from '../illustrations/MatchIllustration';

interface MatchPictureProps {
  illustrationId: string;
  shape: FaceShape;
  size: number;
}

export function MatchPicture(props: MatchPictureProps): ReactElement {
  return (
    <View style={[styles.frame, { width: props.size, height: props.size }]}>
      <MatchIllustration {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.lg, overflow: 'hidden' },
});
