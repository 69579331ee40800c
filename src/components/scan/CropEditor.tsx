import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { spacing } from '../../config/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { CropRect, Photo } from '../../types/photo';
import { roundCrop } from '../../utils/cropGeometry';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ScreenFooter } from '../ScreenFooter';
import { CropButtons } from './CropButtons';
import { CropStage } from './CropStage';

const MULTIPLE_FACES_TITLE = 'Crop to one face';
const MIN_STAGE_HEIGHT = 220;

interface CropEditorProps {
  photo: Photo;
  initialCrop: CropRect;
  hasMultipleFaces: boolean;
  onConfirm: (cropRect: CropRect) => void;
}

export function CropEditor({
  photo,
  initialCrop,
  hasMultipleFaces,
  onConfirm,
}: CropEditorProps): ReactElement {
  const crop = useSharedValue(initialCrop);
  const [stageSize, onStageLayout] = useLayoutSize();

  useEffect(() => {
    if (hasMultipleFaces) {
      AccessibilityInfo.announceForAccessibility(MULTIPLE_FACES_TITLE);
    }
  }, [hasMultipleFaces]);

  return (
    <>
      <View testID="crop-stage" onLayout={onStageLayout} style={styles.stage}>
        {stageSize && <CropStage photo={photo} crop={crop} size={stageSize} />}
      </View>
      {/* With large text this scrolls, so that the crop box keeps a usable size. */}
      <ScrollView
        style={styles.hint}
        contentContainerStyle={styles.hintContent}
        alwaysBounceVertical={false}
      >
        {hasMultipleFaces ? (
          <Notice
            icon="account-multiple-outline"
            tone="warning"
            title={MULTIPLE_FACES_TITLE}
            message="Zoom in until it’s just you."
          />
        ) : (
          <AppText variant="detail" isCentered>
            Pinch and drag to fit your face in the oval
          </AppText>
        )}
      </ScrollView>
      <ScreenFooter>
        <CropButtons photo={photo} crop={crop} />
        <Button
          label="Analyze"
          icon="line-scan"
          onPress={() => onConfirm(roundCrop(crop.get(), photo))}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: MIN_STAGE_HEIGHT },
  hint: { flexGrow: 0, marginTop: spacing.md },
  hintContent: { paddingHorizontal: spacing.screen },
});
