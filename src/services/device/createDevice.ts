import { randomUUID } from 'expo-crypto';
import { AppState, Linking, Share } from 'react-native';

import { version } from '../../../package.json';
import type { Device, Unsubscribe } from '../../types/services/device';

export function createDevice(): Device {
  return {
    appVersion: version,
    createUuid: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
    async shareText(text: string): Promise<void> {
      await Share.share({ message: text });
    },
    subscribeToForeground(listener: () => void): Unsubscribe {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
