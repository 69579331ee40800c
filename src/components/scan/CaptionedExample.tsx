import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../config/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PhotoExample, type PhotoExampleName } from '../illustrations/PhotoExample';

const MARK_SIZE = 24;
const GAP = 6;

interface CaptionedExampleProps {
  name: PhotoExampleName;
  caption: string;
  isGood: boolean;
  size: number;
}

export function CaptionedExample({
  name,
  caption,
  isGood,
  size,
}: CaptionedExampleProps): ReactElement {
  return (
    <View style={[styles.example, { width: size }]}>
      <View style={styles.picture}>
        <PhotoExample name={name} size={size} />
        <View style={[styles.mark, isGood ? styles.goodMark : styles.badMark]}>
          <Icon name={isGood ? 'check-bold' : 'close-thick'} size={14} color="textOnAccent" />
        </View>
      </View>
      <AppText variant="caption" color="textBody" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  example: { gap: GAP },
  picture: { borderRadius: radii.lg, overflow: 'hidden' },
  mark: {
    position: 'absolute',
    right: GAP,
    bottom: GAP,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  goodMark: { backgroundColor: colors.success },
  badMark: { backgroundColor: colors.error },
});
