import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { colors, radii, spacing } from '../../config/theme';
import type { CropRect, Size } from '../../types/photo';
import { panCrop, zoomCrop } from '../../utils/cropGeometry';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';

const ZOOM_STEP = 1.25;
/** A fraction of the crop box's side. */
const PAN_STEP = 0.08;
const BOX_CENTER = { x: 0.5, y: 0.5 };

interface CropAction {
  icon: IconName;
  label: string;
  apply: (crop: CropRect, photo: Size) => CropRect;
}

function createZoomAction(icon: IconName, label: string, factor: number): CropAction {
  return { icon, label, apply: (crop, photo) => zoomCrop(crop, factor, BOX_CENTER, photo) };
}

function createPanAction(icon: IconName, label: string, x: number, y: number): CropAction {
  return { icon, label, apply: (crop, photo) => panCrop(crop, { x, y }, photo) };
}

const ACTION_GROUPS = [
  [
    createZoomAction('magnify-minus-outline', 'Zoom out', 1 / ZOOM_STEP),
    createZoomAction('magnify-plus-outline', 'Zoom in', ZOOM_STEP),
  ],
  [
    createPanAction('arrow-left', 'Move photo left', -PAN_STEP, 0),
    createPanAction('arrow-up', 'Move photo up', 0, -PAN_STEP),
    createPanAction('arrow-down', 'Move photo down', 0, PAN_STEP),
    createPanAction('arrow-right', 'Move photo right', PAN_STEP, 0),
  ],
];

interface CropButtonsProps {
  photo: Size;
  crop: SharedValue<CropRect>;
}

/** Everything that pinch and drag do, as buttons. */
export function CropButtons({ photo, crop }: CropButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {ACTION_GROUPS.map((actions, index) => (
        <View key={index} style={styles.group}>
          {actions.map(({ icon, label, apply }) => (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              backgroundColor="clear"
              onPress={() => crop.set(apply(crop.get(), photo))}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  group: { flexDirection: 'row', borderRadius: radii.capsule, backgroundColor: colors.control },
});
