import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISCLAIMER } from '../../config/labels';
import { spacing } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { LogoMark } from '../illustrations/LogoMark';

export function AppInfo(): ReactElement {
  const { device } = useServices();
  return (
    <View style={styles.container}>
      <LogoMark size={36} />
      <AppText variant="label" isCentered>
        Ovalo {device.appVersion}
      </AppText>
      <AppText variant="caption" isCentered>
        {DISCLAIMER}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.md,
  },
});
