import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../../types/services/device';

const FEEDBACK_TYPES = {
  light: 'impactLight',
  medium: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export function createHaptics(): Haptics {
  return { trigger: kind => trigger(FEEDBACK_TYPES[kind]) };
}
