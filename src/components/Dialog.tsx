import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';

interface DialogProps extends OverlayProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
}

/** Asks before an action that loses data. */
export function Dialog({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  ...overlayProps
}: DialogProps): ReactElement {
  return (
    <Overlay position="center" {...overlayProps}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.text}>
          <AppText variant="title" role="heading" isCentered>
            {overlayProps.title}
          </AppText>
          <AppText isCentered>{message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={overlayProps.onDismiss}
            style={styles.action}
          />
          <Button
            variant="destructive"
            label={confirmLabel}
            onPress={onConfirm}
            style={styles.action}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    padding: spacing.screen,
    gap: spacing.screen,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  text: { gap: spacing.sm, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: 100 },
});
