import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '../../config/theme';
import type { CameraStatus } from '../../hooks/useCameraCapture';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { GradientFill } from '../GradientFill';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { ScreenFooter } from '../ScreenFooter';
import { Touchable } from '../Touchable';

const SHUTTER_SIZE = 76;

interface CameraControlsProps {
  status: CameraStatus;
  onCapture: () => void;
  onOpenLibrary: () => void;
}

export function CameraControls({
  status,
  onCapture,
  onOpenLibrary,
}: CameraControlsProps): ReactElement {
  const isBusy = status === 'starting' || status === 'capturing';
  const guidance =
    status === 'starting'
      ? 'Starting the camera…'
      : 'Arm’s length, eye level, hair\u00A0back,\u00A0glasses\u00A0off';
  useAnnouncement(guidance);
  return (
    <ScreenFooter>
      {status === 'captureFailed' ? (
        <View style={styles.noticeBackground}>
          <Notice
            icon="alert-circle-outline"
            tone="error"
            message="Couldn’t take the photo. Try again."
          />
        </View>
      ) : (
        <AppText variant="label" isCentered>
          {guidance}
        </AppText>
      )}
      <View style={styles.row}>
        <IconButton icon="image-outline" label="Choose from library" onPress={onOpenLibrary} />
        <Touchable
          aria-label="Take photo"
          disabled={isBusy}
          onPress={onCapture}
          style={[styles.shutter, status === 'starting' && styles.disabled]}
        >
          <View style={styles.shutterDisc}>
            <GradientFill direction="diagonal" />
            {isBusy && <ActivityIndicator aria-hidden color={colors.textOnAccent} />}
          </View>
        </Touchable>
        <View style={styles.spacer} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  noticeBackground: { borderRadius: radii.lg, backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: spacing.md,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.capsule,
  },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  disabled: { opacity: opacities.disabled },
  spacer: { width: sizes.touchTarget },
});
