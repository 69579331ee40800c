import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../config/theme';
import type { CropRect, Photo } from '../../types/photo';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ScreenFooter } from '../ScreenFooter';
import { screenStyles } from '../screenStyles';
import { Spinner } from '../Spinner';
import { CroppedPhoto } from './CroppedPhoto';
import { LightSweep } from './LightSweep';

const MAX_HEIGHT_FRACTION = 0.42;

interface AnalysisProgressProps {
  photo: Photo;
  cropRect: CropRect;
}

export function AnalysisProgress({ photo, cropRect }: AnalysisProgressProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const crop = useSharedValue(cropRect);
  const side = Math.round(Math.min(width - 2 * spacing.screen, height * MAX_HEIGHT_FRACTION));

  return (
    <View style={[screenStyles.root, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[screenStyles.content, styles.content]}>
        <View style={styles.frame}>
          <CroppedPhoto photo={photo} crop={crop} boxSide={side} />
          <LightSweep side={side} />
        </View>
        <View style={styles.text}>
          <AppText variant="headline" role="heading" isCentered>
            Measuring your face
          </AppText>
          <AppText color="textMuted" isCentered>
            Forehead, cheekbones, jaw and length
          </AppText>
        </View>
        <Spinner label="Analyzing" />
      </ScrollView>
      <ScreenFooter>
        <Button label="Cancel" variant="secondary" onPress={navigation.goBack} />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.section },
  frame: {
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.imagePlaceholder,
  },
  text: { gap: spacing.xs },
});
