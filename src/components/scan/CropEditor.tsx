import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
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
      <ScreenFooter>
        <View style={styles.controls}>
          {hasMultipleFaces ? (
            <Notice
              icon="account-multiple-outline"
              tone="warning"
              title={MULTIPLE_FACES_TITLE}
              message="Zoom in until only yours is in the box."
            />
          ) : (
            <AppText variant="detail" isCentered>
              Pinch and drag to fit your face in the oval
            </AppText>
          )}
          <CropButtons photo={photo} crop={crop} />
          <Button
            label="Analyze"
            icon="face-recognition"
            onPress={() => onConfirm(roundCrop(crop.get(), photo))}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  controls: { gap: spacing.md },
});
